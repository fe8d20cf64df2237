import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { BlankSlate } from '@/components/common/BlankSlate';
import { RecordList, type ListSection } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { RepairCard } from '@/components/repairs/RepairCard';
import { SearchBox } from '@/components/search/SearchBox';
import { WarrantyCard } from '@/components/warranties/WarrantyCard';
import { isRepair, type Repair, type Warranty } from '@/domain/model';
import { explainMatch } from '@/domain/search/highlights';
import { preloadSearchIndex, searchRecords } from '@/domain/search/search';
import { walkRepair, walkWarranty } from '@/domain/search/searchable';
import { useConventions, useOutlook } from '@/hooks/useApp';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIndexPreload } from '@/hooks/useIndexPreload';
import { useScreenState } from '@/hooks/useScreenState';

const DEBOUNCE_MS = 250;

export function SearchScreen(): ReactNode {
  const warranties = useScreenState((state) => state.warranties);
  const repairs = useScreenState((state) => state.repairs);
  const outlook = useOutlook();
  const { country } = useConventions();
  const [typed, setTyped] = useState('');
  const query = useDebouncedValue(typed.trim(), DEBOUNCE_MS);
  useIndexPreload(preloadSearchIndex);

  const sections = useMemo((): ListSection<Warranty | Repair>[] => {
    const found = searchRecords({ warranties, repairs }, query, outlook);
    return [
      { heading: 'Warranties', records: found.warranties },
      { heading: 'Repairs', records: found.repairs },
    ];
  }, [warranties, repairs, query, outlook]);

  const renderResult = useCallback(
    (record: Warranty | Repair) =>
      isRepair(record) ? (
        <RepairCard repair={record} matches={explainMatch(record, walkRepair, query, country)} />
      ) : (
        <WarrantyCard
          warranty={record}
          matches={explainMatch(record, walkWarranty, query, country)}
        />
      ),
    [query, country],
  );

  return (
    <Screen
      header={
        <SectionHeader title="Search" withAlerts>
          <SearchBox value={typed} onChange={setTyped} />
        </SectionHeader>
      }
    >
      <RecordList sections={sections} renderRecord={renderResult} showing={query}>
        {query === '' ? (
          <BlankSlate
            icon="search-outline"
            title="Find any record"
            message="Look up a product, a customer, a ticket, a phone number, a serial or an IMEI."
          />
        ) : (
          <BlankSlate
            icon="telescope-outline"
            title="Nothing matches"
            message="Check the spelling, or try fewer words."
          />
        )}
      </RecordList>
    </Screen>
  );
}
