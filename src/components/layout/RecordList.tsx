import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Heading } from '@/components/common/Heading';
import { isRepair, type Repair, type Warranty } from '@/domain/model';
import { SPACE } from '@/theme/metrics';

import { FreezeWhileHidden } from './FreezeWhileHidden';
import { Page } from './Page';
import { useBlankListRecovery } from './useBlankListRecovery';

export interface ListSection<T> {
  heading: string | null;
  records: readonly T[];
}

interface RecordListProps<T> {
  sections: readonly ListSection<T>[];
  renderRecord: (record: T) => ReactNode;
  /** The list goes back to its top when this changes, as a filter or a query does. */
  showing?: unknown;
  topGap?: number;
  /** Shown when there are no records. */
  children: ReactNode;
}

type ListRow<T> = T | ListSection<T>;

// Otherwise a new sort order drags the list along to wherever its first card went.
const STAY_PUT = { disabled: true };
const CLEAR_OF_ADD_BUTTON = 88;

function rowType(row: ListRow<Warranty | Repair>): string {
  if ('heading' in row) return 'heading';
  return isRepair(row) ? 'repair' : 'warranty';
}

const rowKey = (row: ListRow<Warranty | Repair>): string =>
  `${rowType(row)}:${'heading' in row ? row.heading : row.id}`;

export function RecordList<T extends Warranty | Repair>({
  sections,
  renderRecord,
  showing,
  topGap = 12,
  children,
}: RecordListProps<T>): ReactNode {
  const list = useRef<FlashListRef<ListRow<T>>>(null);
  const rerenderIfBlank = useBlankListRecovery(list);

  const rows = useMemo(
    () =>
      sections
        .filter(({ records }) => records.length > 0)
        .reduce<ListRow<T>[]>(
          (all, section) => all.concat(section.heading ? section : [], section.records),
          [],
        ),
    [sections],
  );

  const renderRow = useCallback(
    ({ item }: { item: ListRow<T> }) => (
      <Page style={styles.row}>
        {'heading' in item ? (
          <Heading title={item.heading ?? ''} count={item.records.length} />
        ) : (
          renderRecord(item)
        )}
      </Page>
    ),
    [renderRecord],
  );

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [showing]);

  if (rows.length === 0) return children;
  return (
    <FreezeWhileHidden>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={rowType}
        onScroll={rerenderIfBlank}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: topGap, paddingBottom: CLEAR_OF_ADD_BUTTON }}
      />
    </FreezeWhileHidden>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.between },
});
