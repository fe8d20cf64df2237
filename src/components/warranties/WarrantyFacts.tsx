import type { ReactNode } from 'react';

import { RowsCard } from '@/components/common/Card';
import { CopyableFact, Fact, FactRow, NotesCard } from '@/components/common/Fact';
import { dateText } from '@/domain/dates';
import type { Warranty } from '@/domain/model';
import { statusOf } from '@/domain/warranty/status';
import { expiryLabel, imeiText, periodText } from '@/domain/warranty/wording';
import { useOutlook } from '@/hooks/useApp';

import { NextReminder } from './NextReminder';

export function WarrantyFacts({ warranty }: { warranty: Warranty }): ReactNode {
  const status = statusOf(warranty, useOutlook());
  const { imei1, imei2, serialNumber } = warranty;
  return (
    <>
      <RowsCard>
        <FactRow>
          <Fact label="Purchased" value={dateText(warranty.purchaseDate)} />
          <Fact label={expiryLabel(status)} value={dateText(warranty.expiryDate)} strong />
        </FactRow>
        <FactRow>
          <Fact label="Warranty period" value={periodText(warranty)} />
          <Fact label="Model number" value={warranty.modelNumber} />
        </FactRow>
        <NextReminder warranty={warranty} />
      </RowsCard>
      <RowsCard>
        {imei1 && <CopyableFact label="IMEI 1" value={imei1} shown={imeiText(imei1)} />}
        {imei2 && <CopyableFact label="IMEI 2" value={imei2} shown={imeiText(imei2)} />}
        {serialNumber && <CopyableFact label="Serial number" value={serialNumber} />}
      </RowsCard>
      <NotesCard notes={warranty.notes} />
    </>
  );
}
