import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import {
  ActionRow,
  ListRow,
  RowValue,
  SwitchRow,
  TO_CARD_EDGES,
} from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { timeText } from '@/domain/dates';
import { BLOCKED_BY_SYSTEM } from '@/domain/reminders';
import { useAppState, useServices } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useSnackbar } from '@/hooks/useSnackbar';
import { isPermissionDenied } from '@/store/state';

import { SoonWindowRow } from './SoonWindowRow';

export function ReminderSettings(): ReactNode {
  const { DateTimeInput, scheduler } = useServices();
  const { reminderTime, notificationsEnabled } = useAppState((state) => state.settings);
  const shownTime = useAppState((state) => timeText(reminderTime, state.locale.uses24HourClock));
  const isDenied = useAppState(isPermissionDenied);
  const changeSettings = useChangeSettings();
  const showSnackbar = useSnackbar();
  const openSystemSettings = (): void =>
    void scheduler.openSystemSettings().catch(() => showSnackbar("Couldn't open system settings"));

  return (
    <RowsCard>
      <SoonWindowRow />
      <DateTimeInput
        mode="time"
        label="Reminder time"
        value={reminderTime}
        valueText={shownTime}
        onChange={(time) => void changeSettings({ reminderTime: time })}
        style={TO_CARD_EDGES}
      >
        <ListRow icon="alarm-outline" label="Reminder time">
          <RowValue text={shownTime} />
        </ListRow>
      </DateTimeInput>
      <View style={isDenied && styles.withNotice}>
        <SwitchRow
          icon="notifications-outline"
          label="Notifications"
          value={notificationsEnabled}
          onChange={(isOn) => void changeSettings({ notificationsEnabled: isOn })}
        />
        {isDenied && (
          <Notice
            kind="warning"
            text={BLOCKED_BY_SYSTEM}
            action={{ label: 'Open settings', onPress: openSystemSettings }}
          />
        )}
      </View>
      {Platform.OS === 'android' && notificationsEnabled && (
        <ActionRow
          icon="pause-circle-outline"
          label="Keep reminders running"
          caption="Android pauses apps that go unopened for a few months, and their reminders with them. Turn off “Pause app activity if unused”."
          onPress={openSystemSettings}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  withNotice: { paddingBottom: 10 },
});
