import type { ReactNode } from 'react';
import { View } from 'react-native';

import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

/** A thin bar that is filled to `share`, from 0 to 1. */
export function Bar({ share, color }: { share: number; color: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

export function WorkBar({ label, done }: { label: string; done: number }): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}
    >
      <Bar share={done} color={palette.accent} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: { borderRadius: RADIUS.round, backgroundColor: palette.inset },
  fill: { height: 4, minWidth: 6, borderRadius: RADIUS.round },
}));
