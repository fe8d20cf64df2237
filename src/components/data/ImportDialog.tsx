import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { WorkBar } from '@/components/common/Bar';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { Dialog } from '@/components/overlays/Dialog';
import type { Renumbering } from '@/domain/backup/merge';
import { countsText, summaryText } from '@/domain/backup/wording';
import { chunks } from '@/domain/batches';
import { counted } from '@/domain/text';
import type { ImportFlow, ImportStep } from '@/hooks/useImport';
import { SAVE_FAILED } from '@/hooks/useTask';

/** Thousands of lines are too many views one by one, and too tall for a phone as one text. */
const LINES_PER_TEXT = 100;

function RenumberedTickets({ tickets }: { tickets: readonly Renumbering[] }): ReactNode {
  if (tickets.length === 0) return null;
  return (
    // It takes the focus so that a keyboard can scroll it.
    <Column tabIndex={0}>
      <AppText weight="bold">
        {counted(tickets.length, 'ticket number was', 'ticket numbers were')} already in use
      </AppText>
      {chunks(tickets, LINES_PER_TEXT).map((lines, index) => (
        <AppText key={index} selectable>
          {lines.map(({ from, to }) => `${from} → ${to}`).join('\n')}
        </AppText>
      ))}
    </Column>
  );
}

function contentFor(
  step: ImportStep,
  dismiss: () => void,
): Partial<ComponentProps<typeof Dialog>> & { title: string } {
  const cancel = <Button label="Cancel" look="outline" grow={1} onPress={dismiss} />;
  switch (step.name) {
    case 'checking':
    case 'saving':
      return {
        title: step.name === 'checking' ? 'Checking the file' : 'Importing',
        message: 'Nothing changes until every record is in.',
        children: <WorkBar label="Import progress" done={step.done} />,
        onDismiss: () => undefined,
      };
    case 'refused':
      return {
        title: "This file can't be imported",
        message: step.cause,
        children: <AppText tone="muted">Nothing on this phone has changed.</AppText>,
        buttons: <Button label="Close" grow={1} onPress={dismiss} />,
      };
    case 'conflict':
      return {
        title: 'Some records are already here',
        message: `This phone already has ${countsText(step.known)} from this file. Replace yours with the file's, or keep yours and add only what is new.`,
        buttons: (
          <>
            {cancel}
            <Button
              label="Keep mine"
              look="outline"
              grow={1}
              onPress={() => step.resolve('keepMine')}
            />
            <Button
              label="Replace"
              look="danger"
              grow={1}
              onPress={() => step.resolve('replace')}
            />
          </>
        ),
      };
    case 'notSaved':
      return {
        title: SAVE_FAILED,
        message:
          'Nothing was imported, and your records are as they were. The phone may be out of space.',
        buttons: (
          <>
            {cancel}
            <Button label="Try again" grow={1} onPress={step.retry} />
          </>
        ),
      };
    case 'finished':
      return {
        title: 'Import finished',
        message: summaryText(step.summary),
        children: <RenumberedTickets tickets={step.summary.renumbered} />,
        buttons: <Button label="Done" grow={1} onPress={dismiss} />,
      };
  }
}

/** One dialog serves every step, because iOS cannot present a modal while another is leaving. */
export function ImportDialog({ flow: { step, dismiss } }: { flow: ImportFlow }): ReactNode {
  return step && <Dialog onDismiss={dismiss} {...contentFor(step, dismiss)} />;
}
