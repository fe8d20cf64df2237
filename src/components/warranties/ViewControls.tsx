import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { Page } from '@/components/layout/Page';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { Option } from '@/components/overlays/OptionRows';
import type { Category } from '@/domain/model';
import { preloadSortOrders, type Sort, type WarrantyView } from '@/domain/warranty/lists';
import { useIndexPreload } from '@/hooks/useIndexPreload';

import { CATEGORY_OPTIONS, categoryOption } from './categories';

const SORT_OPTIONS: Record<Sort, Option<Sort>> = {
  expiry: {
    value: 'expiry',
    label: 'Expiry date',
    detail: 'Soonest first',
    icon: 'hourglass-outline',
  },
  name: { value: 'name', label: 'Name', detail: 'A to Z', icon: 'text-outline' },
  purchase: {
    value: 'purchase',
    label: 'Purchase date',
    detail: 'Newest first',
    icon: 'calendar-outline',
  },
};

const CATEGORY_FILTERS: Option<Category | null>[] = [
  { value: null, label: 'All categories', icon: 'grid-outline' },
  ...CATEGORY_OPTIONS,
];

interface SortSheetProps {
  value: Sort;
  onChange: (sort: Sort) => void;
  onClosed: () => void;
}

function SortSheet(props: SortSheetProps): ReactNode {
  useIndexPreload(preloadSortOrders);
  return <ChoiceSheet label="Sort by" options={Object.values(SORT_OPTIONS)} {...props} />;
}

interface ViewControlsProps {
  view: WarrantyView;
  onChange: (changed: Partial<WarrantyView>) => void;
}

/** The category filter and the sort order of the warranty list. */
export function ViewControls({ view, onChange }: ViewControlsProps): ReactNode {
  const [open, setOpen] = useState<'category' | 'sort' | null>(null);
  const category = view.category && categoryOption(view.category);
  const sortName = SORT_OPTIONS[view.sort].label;
  const onClosed = (): void => setOpen(null);
  return (
    <Page style={styles.controls}>
      <Row wrap spread gap={0}>
        <Chip
          label={category?.label ?? 'Category'}
          aria-label={category ? `Category: ${category.label}` : 'Category'}
          icon={category?.icon ?? 'grid-outline'}
          iconAfter="chevron-down"
          highlighted={category !== null}
          onPress={() => setOpen('category')}
        />
        <Chip
          label={sortName}
          aria-label={`Sort by: ${sortName}`}
          icon="swap-vertical-outline"
          onPress={() => setOpen('sort')}
        />
      </Row>
      {open === 'category' && (
        <ChoiceSheet
          label="Category"
          options={CATEGORY_FILTERS}
          value={view.category}
          onChange={(chosen) => onChange({ category: chosen })}
          onClosed={onClosed}
        />
      )}
      {open === 'sort' && (
        <SortSheet value={view.sort} onChange={(sort) => onChange({ sort })} onClosed={onClosed} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: 8, paddingBottom: 4 },
});
