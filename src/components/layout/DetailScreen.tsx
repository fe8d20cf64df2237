import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useSettled } from '@/hooks/useSettled';
import { useAppNavigation } from '@/navigation/routes';

import { ScrollingPage } from './Page';
import { RecordHeader } from './RecordHeader';
import { Screen } from './Screen';

const DOUBLE_TAP_MS = 300;

/** These buttons appear right where Save was, so they sit out the second half of a double tap. */
function MainActions({ children }: { children: ReactNode }): ReactNode {
  const takesTaps = useSettled(useIsFocused(), DOUBLE_TAP_MS, false);
  return <View style={!takesTaps && styles.waiting}>{children}</View>;
}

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
      footer={<MainActions>{mainActions}</MainActions>}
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

const styles = StyleSheet.create({
  waiting: { pointerEvents: 'none' },
});
