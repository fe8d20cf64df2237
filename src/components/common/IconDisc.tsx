import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';
import type { Tint } from '@/theme/palettes';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName | null;
  size: number;
  tint?: Tint;
}

export function IconDisc({ icon, size, tint }: IconDiscProps): ReactNode {
  const palette = usePalette();
  const { text, fill } = tint ?? { text: palette.accent, fill: palette.accentFill };
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={Math.max(16, size / 2)} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
