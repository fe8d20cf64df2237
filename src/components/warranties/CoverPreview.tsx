import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { Cell, Row } from '@/components/common/Stack';
import { dateText } from '@/domain/dates';
import { previewCover, type WarrantyFormSchema } from '@/domain/warranty/form';
import { statusOf } from '@/domain/warranty/status';
import { expiryLabel, remainingText } from '@/domain/warranty/wording';
import { useOutlook } from '@/hooks/useApp';

import { StatusPill } from './StatusPill';
import type { WarrantyForm } from './IdentifierFields';

export function CoverPreview({
  form,
  schema,
}: {
  form: WarrantyForm;
  schema: WarrantyFormSchema;
}): ReactNode {
  const outlook = useOutlook();
  const [purchaseDate, periodValue, periodUnit] = useWatch({
    control: form.control,
    name: ['purchaseDate', 'periodValue', 'periodUnit'],
  });
  const cover = previewCover(schema, { purchaseDate, periodValue, periodUnit });
  const status = cover && statusOf(cover, outlook);

  return (
    <Row wrap gap={4} role="status" aria-live="polite" collapsable={false} testID="cover-preview">
      <Cell needs={160}>
        <AppText variant="caption" tone="faint">
          {expiryLabel(status ?? 'active')}
        </AppText>
        <AppText variant="compact" tone="muted">
          {cover && (
            <AppText variant="compact" weight="heavy">
              {dateText(cover.expiryDate)}
            </AppText>
          )}
          {cover ? ` · ${remainingText(cover, outlook.today)}` : 'Set the purchase date and period'}
        </AppText>
      </Cell>
      {status && <StatusPill status={status} />}
    </Row>
  );
}
