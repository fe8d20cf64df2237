import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { slipHtml } from '@/domain/counter/slip';
import type { Repair } from '@/domain/model';
import { useAlone } from '@/hooks/useAlone';
import { useAppState, useConventions, useServices } from '@/hooks/useApp';
import { useSheet } from '@/hooks/useSheet';

import { JobLine } from './JobLine';

type SlipAction = 'print' | 'share';

const ERROR_MESSAGES: Record<SlipAction, string> = {
  print: "Couldn't print. Try again, or share the PDF.",
  share: "Couldn't make the PDF. Try again",
};

interface SlipSheetProps {
  repair: Repair;
  onClosed: () => void;
}

/**
 * On iOS, unmounting a modal while it presents a system sheet leaves an invisible view controller
 * that blocks all touches. So this sheet cannot close during an action, and it stays open after
 * `sharePdf`, which can resolve while the share sheet is still presented.
 */
export function SlipSheet({ repair, onClosed }: SlipSheetProps): ReactNode {
  const { printer } = useServices();
  const settings = useAppState((state) => state.settings);
  const conventions = useConventions();
  const sheet = useSheet(onClosed);
  const runExclusively = useAlone();
  const [pendingAction, setPendingAction] = useState<SlipAction | null>(null);
  const [failedAction, setFailedAction] = useState<SlipAction | null>(null);

  async function runAction(action: SlipAction): Promise<void> {
    if (sheet.isClosing) return;
    setPendingAction(action);
    setFailedAction(null);
    try {
      const html = slipHtml(repair, settings, conventions);
      if (action === 'share') {
        await printer.sharePdf(`${repair.ticketNo}.pdf`, html);
      } else {
        await printer.print(html);
        sheet.close();
      }
    } catch {
      setFailedAction(action);
    }
    setPendingAction(null);
  }

  function closeIfIdle(): void {
    if (pendingAction === null) sheet.close();
  }

  return (
    <Sheet
      control={{ ...sheet, close: closeIfIdle }}
      title={`Slip for ${repair.ticketNo}`}
      footer={
        <>
          {failedAction && <Notice kind="error" text={ERROR_MESSAGES[failedAction]} />}
          <Button
            label="Share PDF"
            icon="share-outline"
            look="tinted"
            busy={pendingAction === 'share'}
            onPress={() => runExclusively(() => runAction('share'))}
          />
          <ButtonRow>
            <Button label="Close" look="outline" grow={1} onPress={closeIfIdle} />
            <Button
              label="Print"
              icon="print-outline"
              grow={3}
              busy={pendingAction === 'print'}
              onPress={() => runExclusively(() => runAction('print'))}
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
