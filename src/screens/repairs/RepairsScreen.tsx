import { useMemo, useState, type ReactNode } from 'react';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Button } from '@/components/common/Button';
import { AddButton } from '@/components/layout/AddButton';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { renderRepairCard } from '@/components/repairs/RepairCard';
import { StageTabs } from '@/components/repairs/StageTabs';
import type { Stage } from '@/domain/model';
import { listRepairs } from '@/domain/repair/lists';
import { useScreenState } from '@/hooks/useScreenState';
import type { ScreenProps } from '@/navigation/routes';

export function RepairsScreen({ navigation }: ScreenProps<'Repairs'>): ReactNode {
  const repairs = useScreenState((state) => state.repairs);
  const [stage, setStage] = useState<Stage | null>(null);
  const sections = useMemo(() => {
    const { open, closed } = listRepairs(repairs, stage);
    return [
      { heading: 'Open', records: open },
      { heading: 'Closed', records: closed },
    ];
  }, [repairs, stage]);

  const hasJobs = repairs.size > 0;
  // The tabs are hidden on an empty list, and would otherwise hide the next job added.
  if (!hasJobs && stage !== null) setStage(null);
  const add = (): void => navigation.navigate('RepairForm', {});

  return (
    <Screen
      header={
        <SectionHeader title="Repairs" withSearch>
          {hasJobs && <StageTabs value={stage} onChange={setStage} />}
        </SectionHeader>
      }
    >
      {hasJobs ? (
        <>
          <AddButton label="Add repair" onPress={add} />
          <RecordList sections={sections} renderRecord={renderRepairCard} showing={stage}>
            <BlankSlate
              icon="funnel-outline"
              title="No jobs at this stage"
              message="Jobs appear here as you move them along."
            >
              <Button label="Show all jobs" onPress={() => setStage(null)} />
            </BlankSlate>
          </RecordList>
        </>
      ) : (
        <BlankSlate
          icon="construct-outline"
          title="No repair jobs yet"
          message="Log an item when it comes in, and follow it until it goes home."
        >
          <Button label="Add repair" icon="add" onPress={add} />
        </BlankSlate>
      )}
    </Screen>
  );
}
