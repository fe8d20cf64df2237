import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { ScrollingPage } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { CounterSettings } from '@/components/settings/CounterSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';

import appConfig from '../../../app.json';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<SectionHeader title="Settings" />}>
      <ScrollingPage>
        <Heading title="Appearance" />
        <AppearanceSettings />
        <Heading title="Reminders" />
        <ReminderSettings />
        <Heading title="Repair counter" />
        <CounterSettings />
        <Heading title="Your data" />
        <DataSettings />
        <AppText variant="caption" tone="faint" style={styles.version}>
          Covermend {appConfig.expo.version}
        </AppText>
      </ScrollingPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { paddingTop: 10, textAlign: 'center' },
});
