import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/fields/FormScreen';
import { RepairFields } from '@/components/repairs/RepairFields';
import { newRepairForm, repairFormOf, repairFormSchema } from '@/domain/repair/form';
import { useActions, useAppState, useConventions, useRepair, useWarranty } from '@/hooks/useApp';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/navigation/routes';

export function RepairFormScreen({ navigation, route }: ScreenProps<'RepairForm'>): ReactNode {
  const { editId, warrantyId } = route.params;
  const { saveRepair } = useActions();
  const showSnackbar = useSnackbar();
  const today = useAppState((state) => state.today);
  const conventions = useConventions();
  const edited = useRepair(editId);
  const warranty = useWarranty(warrantyId);
  const [id] = useState(() => editId ?? randomUUID());

  const schema = useMemo(
    () => repairFormSchema(today, conventions, edited),
    [today, conventions, edited],
  );
  const storedValues = edited && repairFormOf(edited, conventions);
  const form = useValidatedForm(
    schema,
    storedValues ?? newRepairForm(today, warranty),
    storedValues,
  );

  const showSaved = (): void => {
    showSnackbar('Repair saved');
    if (editId) navigation.goBack();
    else navigation.replace('RepairDetail', { id });
  };

  return (
    <FormScreen
      title={editId ? 'Edit repair' : 'New repair'}
      form={form}
      save={(details) => saveRepair(id, details)}
      onSaved={showSaved}
      summary={
        editId &&
        !edited && (
          <Notice
            kind="warning"
            text="This job was deleted. Saving adds it again with a new ticket."
          />
        )
      }
    >
      <RepairFields form={form} edited={edited} />
    </FormScreen>
  );
}
