import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { slipHtml } from '@/domain/counter/slip';
import type { Repair } from '@/domain/model';
import { useAppState, useConventions, useServices } from '@/hooks/useApp';
import { useSheet } from '@/hooks/useSheet';
import { useTask } from '@/hooks/useTask';

import { JobLine } from './JobLine';

export function SlipSheet({
  repair,
  onClosed,
}: {
  repair: Repair;
  onClosed: () => void;
}): ReactNode {
  const { printer } = useServices();
  const settings = useAppState((state) => state.settings);
  const conventions = useConventions();
  const sheet = useSheet(onClosed);
  const printing = useTask();
  const sharing = useTask();

  const html = (): string => slipHtml(repair, settings, conventions);
  const print = (): void => printing.run(() => printer.print(html()).then(sheet.close));
  const share = (): void =>
    sharing.run(() => printer.sharePdf(`${repair.ticketNo}.pdf`, html()).then(sheet.close));

  return (
    <Sheet
      control={sheet}
      title={`Slip for ${repair.ticketNo}`}
      footer={
        <>
          {printing.status === 'failed' && (
            <Notice kind="error" text="Couldn't print. Try again, or share the PDF." />
          )}
          {sharing.status === 'failed' && (
            <Notice kind="error" text="Couldn't make the PDF. Try again" />
          )}
          <ButtonRow>
            <Button
              label="Share PDF"
              icon="share-outline"
              look="outline"
              grow={1}
              busy={sharing.status === 'busy'}
              onPress={share}
            />
            <Button
              label="Print"
              icon="print-outline"
              grow={3}
              busy={printing.status === 'busy'}
              onPress={print}
            />
          </ButtonRow>
        </>
      }
    >
      <JobLine repair={repair} />
      <AppText variant="secondary" tone="muted">
        One page with the ticket, the job and a line to sign. Notes are left off.
        {settings.shopName === '' &&
          ' Add your shop’s name and terms under Settings, Shop details.'}
      </AppText>
    </Sheet>
  );
}
