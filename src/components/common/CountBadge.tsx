import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { numberText } from '@/domain/text';
import { paletteStyles } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  /** Above this it reads like 99+. */
  most?: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, most = Infinity, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]} testID="alert-badge" aria-hidden>
      <AppText variant="caption" weight="heavy" tone="onHeader" maxFontSizeMultiplier={1.3}>
        {count > most ? `${most}+` : numberText(count)}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  badge: {
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.badge,
    pointerEvents: 'none',
  },
}));
