import { addDays, dateText, localDate, localMoment, MINUTE_MS } from './dates';
import type { Change } from './ledger';
import type { ById, Settings, Warranty } from './model';
import { counted } from './text';
import { byExpiry } from './warranty/lists';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;

export const BLOCKED_BY_SYSTEM = 'Notifications are off in system settings';

const KINDS = ['soon', 'expiry'] as const;
type Kind = (typeof KINDS)[number];

export interface Reminder {
  id: string;
  /** Null on the one that asks the owner to open the app. */
  warrantyId: string | null;
  date: Date;
  title: string;
  body: string;
}

export interface ReminderPlan {
  upcoming: Reminder[];
  /** Not scheduled again, but left pending, since Android may deliver them late. */
  dueEarlierToday: Reminder[];
}

export const NO_REMINDERS: ReminderPlan = { upcoming: [], dueEarlierToday: [] };

const wantsReminders = (warranty: Warranty): boolean =>
  warranty.reminderEnabled && warranty.periodValue > 0;

const daysAhead = (kind: Kind, settings: Settings): number =>
  kind === 'soon' ? settings.soonWindowDays : 0;

function reminderFor(warranty: Warranty, kind: Kind, settings: Settings): Reminder {
  const days = daysAhead(kind, settings);
  const date = localMoment(addDays(warranty.expiryDate, -days), settings.reminderTime);
  return {
    id: `${warranty.id}:${kind}:${date.getTime()}`,
    warrantyId: warranty.id,
    date,
    title: `${warranty.productName}'s warranty ends ${days > 0 ? `in ${counted(days, 'day')}` : 'today'}`,
    body: `It's covered through ${dateText(warranty.expiryDate)}. If anything is wrong with it, now is the time to claim.`,
  };
}

function openTheAppAfter(last: Reminder): Reminder {
  const date = new Date(last.date.getTime() + MINUTE_MS);
  return {
    id: `app:continue:${date.getTime()}`,
    warrantyId: null,
    date,
    title: 'Open Covermend to keep your reminders coming',
    body: 'A phone holds only so many at a time. Open the app and the next ones are set.',
  };
}

export function nextReminderFor(
  warranty: Warranty,
  settings: Settings,
  now: Date,
): Reminder | null {
  if (!wantsReminders(warranty)) return null;
  return (
    KINDS.map((kind) => reminderFor(warranty, kind, settings)).find(({ date }) => date > now) ??
    null
  );
}

/** What should be pending on the phone at this moment. */
export function planReminders(
  warranties: ById<Warranty>,
  settings: Settings,
  now: Date,
): ReminderPlan {
  if (!settings.notificationsEnabled) return NO_REMINDERS;
  const ahead: Reminder[] = [];
  const dueEarlierToday: Reminder[] = [];

  for (const kind of KINDS) {
    const earliestExpiry = addDays(localDate(now), daysAhead(kind, settings));
    // One past the limit is enough to know that some are left out.
    const enough = ahead.length + MAX_PENDING_COUNT + 1;
    for (const warranty of byExpiry(warranties)) {
      if (warranty.expiryDate < earliestExpiry || !wantsReminders(warranty)) continue;
      const reminder = reminderFor(warranty, kind, settings);
      (reminder.date > now ? ahead : dueEarlierToday).push(reminder);
      if (ahead.length === enough) break;
    }
  }

  const upcoming = ahead
    .sort((a, b) => a.date.getTime() - b.date.getTime())
    .slice(0, MAX_PENDING_COUNT);
  const last = upcoming.at(-1);
  if (last && ahead.length > MAX_PENDING_COUNT) upcoming.push(openTheAppAfter(last));
  return { upcoming, dueEarlierToday };
}

/** Notes the pending ids on their warranties. It is bookkeeping, so `updatedAt` stays. */
export function recordPending(
  warranties: ById<Warranty>,
  pending: readonly Reminder[],
): Change | null {
  const idsByWarranty = new Map<string | null, string[]>();
  for (const { id, warrantyId } of pending) {
    idsByWarranty.set(warrantyId, [...(idsByWarranty.get(warrantyId) ?? []), id]);
  }
  const put: Warranty[] = [];
  warranties.forEach((warranty) => {
    const ids = idsByWarranty.get(warranty.id);
    const differs = ids
      ? ids.join() !== warranty.notificationIds.join()
      : warranty.notificationIds.length > 0;
    if (differs) put.push({ ...warranty, notificationIds: ids ?? [] });
  });
  return put.length > 0 ? { warranties: { put } } : null;
}
