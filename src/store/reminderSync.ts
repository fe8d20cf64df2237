import { NO_REMINDERS, planReminders, recordPending, type Reminder } from '@/domain/reminders';

import type { Persistence } from './persistence';
import { createQueue } from './queue';
import type { StateStore, StoreNeeds } from './state';

/** Neither call rejects, so trouble with reminders never fails a save. The next pass tries again. */
export interface ReminderSync {
  /** Brings the phone's pending notifications in line with the plan. */
  sync: () => Promise<void>;
  /** Asks for the permission if that has never been done, and then syncs. */
  askOnceAndSync: () => Promise<void>;
}

const ignore = (): void => undefined;

export function createReminderSync(
  state: StateStore,
  { commit }: Persistence,
  { scheduler, now }: StoreNeeds,
): ReminderSync {
  const inTurn = createQueue();
  let waitingPass: Promise<void> | null = null;
  // Covers the time until the flag is stored, which on a full disk may be long.
  let hasAsked = false;

  async function scheduleEach(reminders: readonly Reminder[]): Promise<void> {
    for (const { warrantyId, date, title, body, id } of reminders) {
      await scheduler.schedule(warrantyId, date, title, body, id).catch(ignore);
    }
  }

  async function pass(): Promise<void> {
    waitingPass = null;
    // A store that did not load says nothing about which reminders are still wanted.
    if (state.getState().phase !== 'ready') return;
    const permission = await scheduler.readPermission();
    state.setState({ permission });

    const { warranties, settings } = state.getState();
    const plan =
      permission === 'granted' ? planReminders(warranties, settings, now()) : NO_REMINDERS;
    const wanted = plan.dueEarlierToday.concat(plan.upcoming);
    const wantedIds = new Set(wanted.map(({ id }) => id));

    // Cancelling comes first, to stay under iOS's limit at every moment.
    const unwanted = (await scheduler.listPendingIds()).filter((id) => !wantedIds.has(id));
    await scheduler.cancel(unwanted).catch(ignore);
    // Android lists alarms that it has dropped, so even the pending ones are set again.
    await scheduleEach(plan.upcoming);

    const pendingIds = new Set(await scheduler.listPendingIds());
    const pending = wanted.filter(({ id }) => pendingIds.has(id));
    await commit((ledger) => recordPending(ledger.warranties, pending));
  }

  async function askOnce(): Promise<void> {
    const { phase, permissionAsked, settings } = state.getState();
    if (phase !== 'ready' || permissionAsked || !settings.notificationsEnabled) return;
    if (!hasAsked) state.setState({ permission: await scheduler.requestPermission() });
    hasAsked = true;
    await commit(() => ({ permissionAsked: true }));
  }

  // A pass that has not started will see every change so far, so callers share it.
  const sync = (): Promise<void> => (waitingPass ??= inTurn(pass).catch(ignore));

  return {
    sync,
    askOnceAndSync: () => inTurn(askOnce).catch(ignore).then(sync),
  };
}
