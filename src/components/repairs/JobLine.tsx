import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Stack';
import type { Repair } from '@/domain/model';
import { costText } from '@/domain/money';
import { joined } from '@/domain/text';
import { useConventions } from '@/hooks/useApp';

/** Names the customer, item and estimate, so that a sheet is not confirmed for the wrong job. */
export function JobLine({ repair }: { repair: Repair }): ReactNode {
  const conventions = useConventions();
  const estimate =
    repair.estimatedCost !== null && `estimate ${costText(repair.estimatedCost, conventions)}`;
  return (
    <Column>
      <AppText weight="bold">{repair.customerName}</AppText>
      <AppText variant="secondary" tone="muted">
        {joined([repair.itemDescription, estimate])}
      </AppText>
    </Column>
  );
}
