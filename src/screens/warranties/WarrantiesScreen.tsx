import { useMemo, useState, type ReactNode } from 'react';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Button } from '@/components/common/Button';
import { ImportDialog } from '@/components/data/ImportDialog';
import { AddButton } from '@/components/layout/AddButton';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { StatusFilters } from '@/components/warranties/StatusFilters';
import { ViewControls } from '@/components/warranties/ViewControls';
import { renderWarrantyCard } from '@/components/warranties/WarrantyCard';
import {
  countStatuses,
  DEFAULT_VIEW,
  listWarranties,
  type WarrantyView,
} from '@/domain/warranty/lists';
import { useOutlook } from '@/hooks/useApp';
import { useImport } from '@/hooks/useImport';
import { useScreenState } from '@/hooks/useScreenState';
import type { ScreenProps } from '@/navigation/routes';

export function WarrantiesScreen({ navigation }: ScreenProps<'Warranties'>): ReactNode {
  const warranties = useScreenState((state) => state.warranties);
  const outlook = useOutlook();
  const importing = useImport();
  const [view, setView] = useState(DEFAULT_VIEW);

  const counts = useMemo(
    () => countStatuses(warranties, view.category, outlook),
    [warranties, view.category, outlook],
  );
  const sections = useMemo(() => {
    const { main, expired } = listWarranties(warranties, view, outlook);
    return [
      { heading: null, records: main },
      { heading: 'Expired', records: expired },
    ];
  }, [warranties, view, outlook]);

  const hasWarranties = warranties.size > 0;
  // The filters are hidden on an empty list, and would otherwise hide the next record added.
  if (!hasWarranties && view !== DEFAULT_VIEW) setView(DEFAULT_VIEW);
  const changeView = (changed: Partial<WarrantyView>): void => setView({ ...view, ...changed });
  const add = (): void => navigation.navigate('WarrantyForm', {});

  return (
    <Screen
      header={
        <SectionHeader title="Warranties" withSearch withAlerts>
          {hasWarranties && (
            <StatusFilters
              counts={counts}
              value={view.status}
              onChange={(status) => changeView({ status })}
            />
          )}
        </SectionHeader>
      }
    >
      {hasWarranties ? (
        <>
          <ViewControls view={view} onChange={changeView} />
          <AddButton label="Add warranty" onPress={add} />
          <RecordList
            sections={sections}
            renderRecord={renderWarrantyCard}
            showing={view}
            topGap={2}
          >
            <BlankSlate
              icon="funnel-outline"
              title="No warranties match"
              message="None of your warranties fit these filters."
            >
              <Button
                label="Clear filters"
                onPress={() => changeView({ status: null, category: null })}
              />
            </BlankSlate>
          </RecordList>
        </>
      ) : (
        <BlankSlate
          icon="shield-checkmark-outline"
          title="No warranties yet"
          message="Add something you bought and see how long it's covered."
        >
          <Button label="Add warranty" icon="add" onPress={add} />
          <Button label="Restore a backup" look="quiet" onPress={importing.start} />
        </BlankSlate>
      )}
      <ImportDialog flow={importing} />
    </Screen>
  );
}
