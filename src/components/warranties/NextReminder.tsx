import type { ReactNode } from 'react';

import { FactWithAside } from '@/components/common/Fact';
import { Icon } from '@/components/common/Icon';
import { dateText, localDate, localTime, timeText } from '@/domain/dates';
import type { Warranty } from '@/domain/model';
import { BLOCKED_BY_SYSTEM, nextReminderFor } from '@/domain/reminders';
import { useAppState } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { isPermissionDenied, type AppState } from '@/store/state';

function nextOrWhyNot(warranty: Warranty, state: AppState): Date | string {
  if (warranty.periodValue === 0) return 'None, as there is no warranty period';
  if (!warranty.reminderEnabled) return 'Off for this warranty';
  const next = nextReminderFor(warranty, state.settings, state.now);
  if (!next)
    return `None, as the warranty ${warranty.expiryDate === state.today ? 'ends today' : 'has ended'}`;
  if (!state.settings.notificationsEnabled) return 'Notifications are off in Settings';
  return isPermissionDenied(state) ? BLOCKED_BY_SYSTEM : next.date;
}

export function NextReminder({ warranty }: { warranty: Warranty }): ReactNode {
  const palette = usePalette();
  const state = useAppState((all) => all);
  const next = nextOrWhyNot(warranty, state);
  const isComing = next instanceof Date;
  const text = isComing
    ? `Next on ${dateText(localDate(next))} at ${timeText(localTime(next), state.locale.uses24HourClock)}`
    : next;
  return (
    <FactWithAside label="Reminder" value={text}>
      <Icon
        name={isComing ? 'notifications-outline' : 'notifications-off-outline'}
        color={palette.muted}
      />
    </FactWithAside>
  );
}
