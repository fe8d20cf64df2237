import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/fields/FormScreen';
import { CoverPreview } from '@/components/warranties/CoverPreview';
import { DroppedImeiNotice } from '@/components/warranties/IdentifierFields';
import { WarrantyFields } from '@/components/warranties/WarrantyFields';
import {
  BLANK_WARRANTY_FORM,
  duplicateFormOf,
  warrantyFormOf,
  warrantyFormSchema,
} from '@/domain/warranty/form';
import { useActions, useAppState, useWarranty } from '@/hooks/useApp';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/navigation/routes';

export function WarrantyFormScreen({ navigation, route }: ScreenProps<'WarrantyForm'>): ReactNode {
  const { editId, duplicateId } = route.params;
  const { saveWarranty } = useActions();
  const showSnackbar = useSnackbar();
  const today = useAppState((state) => state.today);
  const edited = useWarranty(editId);
  const original = useWarranty(duplicateId);
  const [id] = useState(() => editId ?? randomUUID());

  const schema = useMemo(() => warrantyFormSchema(today, edited), [today, edited]);
  const newValues = original ? duplicateFormOf(original) : BLANK_WARRANTY_FORM;
  const storedValues = edited && warrantyFormOf(edited);
  const form = useValidatedForm(schema, storedValues ?? newValues, storedValues);

  const showSaved = (): void => {
    showSnackbar('Warranty saved');
    if (editId) navigation.goBack();
    else navigation.replace('WarrantyDetail', { id });
  };

  return (
    <FormScreen
      title={editId ? 'Edit warranty' : 'New warranty'}
      form={form}
      save={(details) => saveWarranty(id, details)}
      onSaved={showSaved}
      summary={
        <>
          {editId && !edited && (
            <Notice kind="warning" text="This warranty was deleted. Saving adds it again." />
          )}
          <DroppedImeiNotice form={form} />
          <CoverPreview form={form} schema={schema} />
        </>
      }
    >
      <WarrantyFields form={form} />
    </FormScreen>
  );
}
