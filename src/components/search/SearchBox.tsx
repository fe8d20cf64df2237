import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { BareInput } from '@/components/fields/BareInput';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (query: string) => void;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const isEmpty = value === '';

  // Back from a result, the keyboard stays down and the other results stay in view.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) input.current?.focus();
    }, [isEmpty]),
  );

  return (
    <Row gap={0} style={styles.box}>
      <Icon name="search-outline" size={18} color={palette.muted} />
      <BareInput
        ref={input}
        aria-label="Search warranties and repairs"
        placeholder="Name, serial, ticket or phone"
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          size={18}
          tone="faint"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  box: {
    marginBottom: 14,
    paddingStart: 12,
    borderRadius: RADIUS.input,
    backgroundColor: palette.card,
  },
}));
