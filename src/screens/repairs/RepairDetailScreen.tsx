import { useState, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/common/Button';
import { NotesCard } from '@/components/common/Fact';
import { Heading } from '@/components/common/Heading';
import { IconButton } from '@/components/common/IconButton';
import { DetailScreen, MissingRecord } from '@/components/layout/DetailScreen';
import { DeleteDialog } from '@/components/overlays/DeleteDialog';
import { CustomerCard } from '@/components/repairs/CustomerCard';
import { History } from '@/components/repairs/History';
import { RepairFacts } from '@/components/repairs/RepairFacts';
import { RepairSummary } from '@/components/repairs/RepairSummary';
import { SlipSheet } from '@/components/repairs/SlipSheet';
import { StageSheet } from '@/components/repairs/StageSheet';
import type { Repair } from '@/domain/model';
import { stageAfter, type Step } from '@/domain/repair/stages';
import { useActions, useRepair } from '@/hooks/useApp';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

export function RepairDetailScreen({ navigation, route }: ScreenProps<'RepairDetail'>): ReactNode {
  const { id } = route.params;
  const { deleteRepair } = useActions();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<Step | null>(null);
  const [isPrinting, setPrinting] = useState(false);
  // Holding on to it keeps the screen whole while it slides away after the delete.
  const [deleting, setDeleting] = useState<Repair>();
  const repair = useRepair(id) ?? deleting;
  if (!repair) return <MissingRecord title="Repair" name="repair job" />;

  const remove = async (): Promise<void> => {
    await deleteRepair(id);
    showSnackbar(`${repair.ticketNo} deleted`);
    navigation.goBack();
  };

  return (
    <DetailScreen
      title={repair.ticketNo}
      extraAction={
        <IconButton icon="print-outline" label="Print slip" onPress={() => setPrinting(true)} />
      }
      onEdit={() => navigation.navigate('RepairForm', { editId: id })}
      onDelete={() => setDeleting(repair)}
      mainActions={
        <ButtonRow>
          {stageAfter(repair.stage, -1) && (
            <Button
              label="Step back"
              icon="arrow-undo-outline"
              look="outline"
              grow={1}
              onPress={() => setStep(-1)}
            />
          )}
          {stageAfter(repair.stage, 1) && (
            <Button
              label="Advance stage"
              iconAfter="arrow-forward"
              grow={6}
              onPress={() => setStep(1)}
            />
          )}
        </ButtonRow>
      }
    >
      <RepairSummary repair={repair} />
      <CustomerCard repair={repair} />
      <RepairFacts repair={repair} />
      <NotesCard notes={repair.notes} />
      <Heading
        title="History"
        action={<Button label="Add note" look="quiet" onPress={() => setStep(0)} />}
      />
      <History events={repair.history} />
      {step !== null && <StageSheet repair={repair} step={step} onClosed={() => setStep(null)} />}
      {isPrinting && <SlipSheet repair={repair} onClosed={() => setPrinting(false)} />}
      {deleting && (
        <DeleteDialog
          title={`Delete ${repair.ticketNo}?`}
          message="The job and its history will be removed. This can't be undone, and its ticket number won't be used again."
          onDelete={remove}
          onCancel={() => setDeleting(undefined)}
        />
      )}
    </DetailScreen>
  );
}
