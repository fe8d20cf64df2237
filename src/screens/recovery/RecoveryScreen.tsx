import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { RescueExport } from '@/components/data/RescueExport';
import { TroublePage } from '@/components/layout/TroublePage';
import { DeleteDialog } from '@/components/overlays/DeleteDialog';
import { useActions } from '@/hooks/useApp';
import type { Trouble } from '@/storage/format';

const CAUSES: Record<Trouble, string> = {
  unreadable: "The phone's storage didn't answer.",
  damaged: 'Part of the stored data is missing or damaged.',
  newer: 'They were saved by a newer Covermend. Update the app to open them.',
};

export function RecoveryScreen({ trouble }: { trouble: Trouble }): ReactNode {
  const { open, startOver } = useActions();
  const [retry, setRetry] = useState<'untried' | 'busy' | 'failed'>('untried');
  const [isStartingOver, setStartingOver] = useState(false);

  const retryAdvice =
    trouble === 'newer'
      ? 'Update the app first.'
      : 'Closing the app or restarting the phone may help.';

  const tryAgain = (): void => {
    setRetry('busy');
    // This screen is gone by then if the store opened.
    void open().then(() => setRetry('failed'));
  };

  return (
    <TroublePage
      icon="medkit-outline"
      title="Couldn't open your records"
      message={`${CAUSES[trouble]} Nothing has been changed or removed.`}
    >
      <Button label="Try again" icon="refresh" busy={retry === 'busy'} onPress={tryAgain} />
      {retry === 'failed' && <Notice kind="error" text={`They still won't open. ${retryAdvice}`} />}
      <RescueExport />
      <Button label="Start over" look="quiet" onPress={() => setStartingOver(true)} />
      {isStartingOver && (
        <DeleteDialog
          title="Start over?"
          message="This removes every record and setting on this phone, readable or not. It can't be undone, so export what can be read first."
          confirmLabel="Delete all"
          needsWord
          onDelete={startOver}
          onCancel={() => setStartingOver(false)}
        />
      )}
    </TroublePage>
  );
}
