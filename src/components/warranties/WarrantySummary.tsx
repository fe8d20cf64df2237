import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Cell, Column, Row } from '@/components/common/Stack';
import type { Warranty } from '@/domain/model';
import { joined } from '@/domain/text';
import { statusOf } from '@/domain/warranty/status';
import { categoryName, remainingText } from '@/domain/warranty/wording';
import { useOutlook } from '@/hooks/useApp';

import { CoverRing } from './CoverRing';
import { StatusPill } from './StatusPill';

export function WarrantySummary({ warranty }: { warranty: Warranty }): ReactNode {
  const outlook = useOutlook();
  const status = statusOf(warranty, outlook);
  return (
    <Card>
      <Row wrap gap={16}>
        <CoverRing cover={warranty} outlook={outlook} />
        <Cell needs={136} gap={7}>
          <Column>
            <AppText role="heading" aria-level={2} variant="recordTitle">
              {warranty.productName}
            </AppText>
            <AppText variant="secondary" tone="muted">
              {joined([warranty.manufacturer, categoryName(warranty.category)])}
            </AppText>
          </Column>
          <Row wrap gap={6}>
            <StatusPill status={status} />
          </Row>
          {status === 'expired' && (
            <AppText variant="secondary" weight="bold" tone="danger">
              {remainingText(warranty, outlook.today)}
            </AppText>
          )}
        </Cell>
      </Row>
    </Card>
  );
}
