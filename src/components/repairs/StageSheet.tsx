import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SaveFailure } from '@/components/common/Notice';
import { Row } from '@/components/common/Stack';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import type { Repair } from '@/domain/model';
import { eventNoteField, REPAIR_LIMITS, standaloneNoteField } from '@/domain/repair/schema';
import { stageAfter, type Step } from '@/domain/repair/stages';
import { moveConsequence, STOCK_NOTES, withStockNote } from '@/domain/repair/wording';
import { useActions } from '@/hooks/useApp';
import { useSheet } from '@/hooks/useSheet';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useTask } from '@/hooks/useTask';

import { JobLine } from './JobLine';
import { StagePill } from './StagePill';

interface StageSheetProps {
  repair: Repair;
  step: Step;
  onClosed: () => void;
}

/** Confirms a step forward or back, or takes a note without one. */
export function StageSheet({ repair, step, onClosed }: StageSheetProps): ReactNode {
  const { moveStage } = useActions();
  const showSnackbar = useSnackbar();
  const sheet = useSheet(onClosed);
  const task = useTask();
  // The sheet stays about the stage it was opened at, also once the job has left it.
  const [from] = useState(repair.stage);
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);

  const to = stageAfter(from, step) ?? from;
  const isMove = step !== 0;
  const note = (isMove ? eventNoteField : standaloneNoteField).safeParse(typed);
  const consequence = moveConsequence(repair.ticketNo, from, to);

  const confirm = (): void => {
    setTried(true);
    if (!note.success) return;
    task.run(async () => {
      await moveStage(repair.id, { from, step, note: note.data });
      // A phone without haptics rejects, and the move stands all the same.
      if (isMove) notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
      showSnackbar(isMove ? `Moved to ${to}` : 'Note added');
      sheet.close();
    });
  };

  return (
    <Sheet
      control={sheet}
      title={isMove ? `${step > 0 ? 'Move' : 'Step back'} to ${to}?` : 'Add note'}
      hasUnsavedInput={typed !== ''}
      footer={
        <>
          <SaveFailure task={task} />
          <ButtonRow>
            <Button label="Cancel" look="outline" grow={1} onPress={sheet.close} />
            <Button
              label={isMove ? `Move to ${to}` : 'Save note'}
              grow={1}
              busy={task.status === 'busy'}
              onPress={confirm}
            />
          </ButtonRow>
        </>
      }
    >
      {isMove && (
        <Row wrap>
          <StagePill stage={from} />
          <Icon name="arrow-forward" size={16} />
          <StagePill stage={to} />
        </Row>
      )}
      <JobLine repair={repair} />
      {consequence && (
        <AppText variant="secondary" tone="muted">
          {consequence}
        </AppText>
      )}
      <TextField
        label="Note"
        placeholder={isMove ? 'Optional' : 'What happened, or what it is waiting for'}
        value={typed}
        onChangeText={setTyped}
        limit={REPAIR_LIMITS.eventNote}
        error={hasTried ? note.error?.issues[0]?.message : undefined}
        multiline
      />
      <ChipRow>
        {STOCK_NOTES.map((text) => (
          <Chip
            key={text}
            label={text}
            inset
            highlighted={typed.includes(text)}
            onPress={() => setTyped(withStockNote(typed, text))}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
