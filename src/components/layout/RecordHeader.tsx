import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { useAppNavigation } from '@/navigation/routes';

import { Page } from './Page';

interface RecordHeaderProps {
  title: string;
  exit?: 'Back' | 'Close';
  /** Icon buttons that act on the record. */
  children?: ReactNode;
}

/** For screens whose top is a page or card colour. */
export function PlainStatusBar(): ReactNode {
  return <StatusBar style={usePalette().scheme === 'dark' ? 'light' : 'dark'} />;
}

export function RecordHeader({ title, exit = 'Back', children }: RecordHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {isFocused && <PlainStatusBar />}
      <Page>
        <Row gap={0} style={styles.bar}>
          <IconButton
            icon={exit === 'Back' ? 'arrow-back' : 'close-outline'}
            label={exit}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="barTitle"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </AppText>
          {children}
        </Row>
      </Page>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.card,
  },
  bar: { minHeight: 58, marginHorizontal: -10 },
  title: { flex: 1, marginHorizontal: 8 },
}));
