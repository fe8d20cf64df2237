import { useMemo, type ReactNode } from 'react';

import { BlankSlate } from '@/components/common/BlankSlate';
import { RecordHeader } from '@/components/layout/RecordHeader';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { renderRepairCard } from '@/components/repairs/RepairCard';
import { earlierJobsOf } from '@/domain/counter/customers';
import { useAppState, useRepair } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/routes';

export function EarlierJobsScreen({ route }: ScreenProps<'EarlierJobs'>): ReactNode {
  const repairs = useAppState((state) => state.repairs);
  const repair = useRepair(route.params.repairId);
  const sections = useMemo(
    () =>
      repair ? [{ heading: repair.customerName, records: earlierJobsOf(repairs, repair) }] : [],
    [repairs, repair],
  );
  return (
    <Screen header={<RecordHeader title="Earlier jobs" />}>
      <RecordList sections={sections} renderRecord={renderRepairCard}>
        <BlankSlate
          icon="person-outline"
          title="No earlier jobs"
          message="This customer's earlier jobs have been deleted."
        />
      </RecordList>
    </Screen>
  );
}
