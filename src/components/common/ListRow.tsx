import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useGlide } from '@/hooks/useGlide';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Cell, Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  caption?: string;
  destructive?: boolean;
}

/** Lets a row's pressed state reach the edges of its card. */
export const TO_CARD_EDGES = {
  marginHorizontal: -SPACE.card,
  paddingHorizontal: SPACE.card,
} as const;

const THUMB_TRAVEL = 20;

/** A labelled line in a `RowsCard`, with its control at the end. */
export function ListRow({
  icon,
  label,
  caption,
  destructive,
  children,
}: ListRowProps & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row wrap gap={4} style={styles.row}>
      <Cell needs={150}>
        <Row gap={12}>
          <Icon name={icon} size={22} color={destructive ? palette.danger : palette.accent} />
          <Column fill>
            <AppText weight="semibold" tone={destructive ? 'danger' : 'text'}>
              {label}
            </AppText>
            {caption && (
              <AppText variant="caption" tone="faint">
                {caption}
              </AppText>
            )}
          </Column>
        </Row>
      </Cell>
      {children}
    </Row>
  );
}

export function RowValue({ text }: { text?: string }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row style={styles.value}>
      {text && (
        <AppText variant="compact" weight="semibold" tone="muted">
          {text}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color={palette.muted} />
    </Row>
  );
}

export function ActionRow({
  value,
  onPress,
  ...row
}: ListRowProps & { value?: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={row.label}
      accessibilityValue={{ text: value }}
      accessibilityHint={row.caption}
      onPress={onPress}
      style={TO_CARD_EDGES}
    >
      <ListRow {...row}>{!row.destructive && <RowValue text={value} />}</ListRow>
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: ListRowProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const styles = useStyles();
  const offset = useGlide(value ? THUMB_TRAVEL : 0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      accessibilityHint={row.caption}
      onPress={() => onChange(!value)}
      style={TO_CARD_EDGES}
    >
      <ListRow {...row}>
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { minHeight: 50, alignContent: 'center', justifyContent: 'flex-end', paddingVertical: 8 },
  value: { maxWidth: '100%' },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.onAccent },
}));
