import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BlankSlate } from '@/components/common/BlankSlate';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { renderWarrantyCard } from '@/components/warranties/WarrantyCard';
import { counted } from '@/domain/text';
import { listAlerts, RECENTLY_EXPIRED_DAYS } from '@/domain/warranty/lists';
import { useAppState, useExpiringSoonCount, useOutlook } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { useScreenState } from '@/hooks/useScreenState';

export function AlertsScreen(): ReactNode {
  const palette = usePalette();
  const warranties = useScreenState((state) => state.warranties);
  const windowDays = useAppState((state) => state.settings.soonWindowDays);
  const soonCount = useExpiringSoonCount();
  const outlook = useOutlook();
  const sections = useMemo(() => {
    const { soon, recentlyExpired } = listAlerts(warranties, outlook);
    return [
      { heading: 'Expiring soon', records: soon },
      { heading: `Expired in the last ${RECENTLY_EXPIRED_DAYS} days`, records: recentlyExpired },
    ];
  }, [warranties, outlook]);

  return (
    <Screen
      header={
        <SectionHeader title="Alerts" withSearch>
          <AppText variant="compact" tone="onHeaderSoft" style={styles.summary}>
            {soonCount > 0 ? counted(soonCount, 'warranty ends', 'warranties end') : 'Nothing ends'}{' '}
            within {windowDays} days
          </AppText>
        </SectionHeader>
      }
    >
      <RecordList sections={sections} renderRecord={renderWarrantyCard}>
        <BlankSlate
          icon="checkmark-circle-outline"
          tint={palette.status.active}
          title="All warranties are fine"
          message={`A warranty shows up here ${windowDays} days before it ends.`}
        />
      </RecordList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -8, paddingBottom: 14 },
});
