import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { Button, ButtonRow } from '@/components/common/Button';
import { SaveFailure } from '@/components/common/Notice';
import { RecordHeader } from '@/components/layout/RecordHeader';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/hooks/useTask';
import { useAppNavigation } from '@/navigation/routes';

import { DiscardGuard } from './DiscardGuard';
import { FormScroll } from './FormScroll';

interface FormScreenProps<Values extends FieldValues, Saved> {
  title: string;
  /** Its default values list the fields in the order they appear. */
  form: UseFormReturn<Values, unknown, Saved>;
  save: (details: Saved) => Promise<void>;
  onSaved: () => void;
  /** Pinned above the buttons. */
  summary?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Saved>({
  title,
  form,
  save,
  onSaved,
  summary,
  children,
}: FormScreenProps<Values, Saved>): ReactNode {
  const navigation = useAppNavigation();
  const task = useTask();
  const { isDirty, defaultValues = {} } = useFormState({ control: form.control });
  const isSaved = task.status === 'done';

  // The guard holds back our own navigation too, until a render has told it that all is saved.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  const submit = form.handleSubmit(
    (details) => task.run(() => save(details)),
    (errors) => {
      const firstWrong = Object.keys(defaultValues).find((name) => name in errors);
      form.setFocus(firstWrong as FieldPath<Values>);
    },
  );

  return (
    <Screen
      header={<RecordHeader title={title} exit="Close" />}
      footer={
        <>
          <SaveFailure task={task} />
          {summary}
          <ButtonRow>
            <Button label="Cancel" look="outline" grow={1} onPress={navigation.goBack} />
            <Button
              label="Save"
              grow={3}
              busy={task.status === 'busy'}
              onPress={() => void submit()}
            />
          </ButtonRow>
        </>
      }
    >
      <FormScroll>{children}</FormScroll>
      <DiscardGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
