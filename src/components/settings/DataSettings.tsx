import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import { ActionRow } from '@/components/common/ListRow';
import { ExportStatus } from '@/components/data/ExportStatus';
import { ImportDialog } from '@/components/data/ImportDialog';
import { DeleteDialog } from '@/components/overlays/DeleteDialog';
import { countsText } from '@/domain/backup/wording';
import { useActions, useAppState } from '@/hooks/useApp';
import { useExport } from '@/hooks/useExport';
import { useImport } from '@/hooks/useImport';
import { useSnackbar } from '@/hooks/useSnackbar';

function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { deleteEverything } = useActions();
  const showSnackbar = useSnackbar();
  const records = useAppState(({ warranties, repairs }) =>
    countsText({ warranties: warranties.size, repairs: repairs.size }),
  );
  return (
    <DeleteDialog
      title="Delete all data?"
      message={`This removes ${records && `${records}, along with `}your reminders and settings. It can't be undone.\n\nThe ticket counter is kept, because numbers are never reused.`}
      confirmLabel="Delete all"
      needsWord
      onDelete={async () => {
        await deleteEverything();
        onClose();
        showSnackbar('All data deleted');
      }}
      onCancel={onClose}
    />
  );
}

export function DataSettings(): ReactNode {
  const exporting = useExport(useActions().exportBackup);
  const importing = useImport();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <RowsCard>
        <View>
          <ActionRow
            icon="share-outline"
            label="Export data"
            caption="Your only backup. Keep the file somewhere safe."
            onPress={exporting.start}
          />
          <ExportStatus run={exporting} />
        </View>
        <ActionRow icon="download-outline" label="Import data" onPress={importing.start} />
        <ActionRow
          icon="trash-outline"
          label="Delete all data"
          destructive
          onPress={() => setDeleting(true)}
        />
      </RowsCard>
      <ImportDialog flow={importing} />
      {isDeleting && <DeleteAllDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
