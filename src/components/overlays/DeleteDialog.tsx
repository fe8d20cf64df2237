import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { SaveFailure } from '@/components/common/Notice';
import { TextField } from '@/components/fields/TextField';
import { plain } from '@/domain/text';
import { useTask } from '@/hooks/useTask';

import { Dialog } from './Dialog';

const CONFIRMING_WORD = 'DELETE';

interface DeleteDialogProps {
  title: string;
  message: string;
  confirmLabel?: string;
  /** For deleting everything: the person has to type DELETE first. */
  needsWord?: boolean;
  onDelete: () => Promise<void>;
  onCancel: () => void;
}

export function DeleteDialog({
  title,
  message,
  confirmLabel = 'Delete',
  needsWord,
  onDelete,
  onCancel,
}: DeleteDialogProps): ReactNode {
  const task = useTask();
  const [word, setWord] = useState('');
  const isBusy = task.status === 'busy';
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onCancel}
      buttons={
        <>
          <Button label="Cancel" look="outline" grow={1} onPress={onCancel} />
          <Button
            label={confirmLabel}
            look="danger"
            grow={1}
            busy={isBusy}
            disabled={needsWord && plain(word).trim() !== CONFIRMING_WORD}
            onPress={() => task.run(onDelete)}
          />
        </>
      }
    >
      {needsWord && (
        <TextField
          label={`Type ${CONFIRMING_WORD} to confirm`}
          value={word}
          onChangeText={setWord}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <SaveFailure task={task} />
    </Dialog>
  );
}
