import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { RowsCard } from '@/components/common/Card';
import { ActionRow } from '@/components/common/ListRow';
import { DetailScreen, MissingRecord } from '@/components/layout/DetailScreen';
import { DeleteDialog } from '@/components/overlays/DeleteDialog';
import { ClaimSheet } from '@/components/warranties/ClaimSheet';
import { LinkedRepairs } from '@/components/warranties/LinkedRepairs';
import { WarrantyFacts } from '@/components/warranties/WarrantyFacts';
import { WarrantySummary } from '@/components/warranties/WarrantySummary';
import type { Warranty } from '@/domain/model';
import { repairsLinkedTo } from '@/domain/repair/lists';
import { jobCountText } from '@/domain/repair/wording';
import { useActions, useAppState, useWarranty } from '@/hooks/useApp';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

function deleteWarning({ productName }: Warranty, linkedJobs: number): string {
  const warning = `${productName} and its reminders will be removed. This can't be undone.`;
  if (linkedJobs === 0) return warning;
  return `${warning}\n\n${jobCountText(linkedJobs)} will stay, but lose the link to it.`;
}

export function WarrantyDetailScreen({
  navigation,
  route,
}: ScreenProps<'WarrantyDetail'>): ReactNode {
  const { id } = route.params;
  const { deleteWarranty } = useActions();
  const showSnackbar = useSnackbar();
  const repairs = useAppState((state) => state.repairs);
  const linked = useMemo(() => repairsLinkedTo(repairs, id), [repairs, id]);
  const [isSharing, setSharing] = useState(false);
  // Holding on to it keeps the screen whole while it slides away after the delete.
  const [deleting, setDeleting] = useState<Warranty>();
  const warranty = useWarranty(id) ?? deleting;
  if (!warranty) return <MissingRecord title="Warranty" name="warranty" />;

  const remove = async (): Promise<void> => {
    await deleteWarranty(id);
    showSnackbar('Warranty deleted');
    navigation.goBack();
  };

  return (
    <DetailScreen
      title="Warranty"
      onEdit={() => navigation.navigate('WarrantyForm', { editId: id })}
      onDelete={() => setDeleting(warranty)}
      mainActions={
        <Button
          label="Start repair"
          icon="construct-outline"
          onPress={() => navigation.navigate('RepairForm', { warrantyId: id })}
        />
      }
    >
      <WarrantySummary warranty={warranty} />
      <WarrantyFacts warranty={warranty} />
      <LinkedRepairs linked={linked} />
      <RowsCard>
        <ActionRow
          icon="share-outline"
          label="Share claim details"
          onPress={() => setSharing(true)}
        />
        <ActionRow
          icon="duplicate-outline"
          label="Duplicate"
          onPress={() => navigation.navigate('WarrantyForm', { duplicateId: id })}
        />
      </RowsCard>
      {isSharing && <ClaimSheet warranty={warranty} onClosed={() => setSharing(false)} />}
      {deleting && (
        <DeleteDialog
          title="Delete this warranty?"
          message={deleteWarning(warranty, linked.length)}
          onDelete={remove}
          onCancel={() => setDeleting(undefined)}
        />
      )}
    </DetailScreen>
  );
}
