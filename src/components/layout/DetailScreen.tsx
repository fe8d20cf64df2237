import type { ReactNode } from 'react';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useAppNavigation } from '@/navigation/routes';

import { ScrollingPage } from './Page';
import { RecordHeader } from './RecordHeader';
import { Screen } from './Screen';

interface DetailScreenProps {
  title: string;
  /** An icon button ahead of Edit and Delete. */
  extraAction?: ReactNode;
  onEdit: () => void;
  onDelete: () => void;
  mainActions: ReactNode;
  children: ReactNode;
}

export function DetailScreen({
  title,
  extraAction,
  onEdit,
  onDelete,
  mainActions,
  children,
}: DetailScreenProps): ReactNode {
  return (
    <Screen
      header={
        <RecordHeader title={title}>
          {extraAction}
          <IconButton icon="create-outline" label="Edit" onPress={onEdit} />
          <IconButton icon="trash-outline" label="Delete" tone="danger" onPress={onDelete} />
        </RecordHeader>
      }
      footer={mainActions}
    >
      <ScrollingPage>{children}</ScrollingPage>
    </Screen>
  );
}

export function MissingRecord({ title, name }: { title: string; name: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen header={<RecordHeader title={title} />}>
      <BlankSlate
        icon="help-circle-outline"
        title={`This ${name} no longer exists`}
        message="It has been deleted from this phone."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </BlankSlate>
    </Screen>
  );
}
