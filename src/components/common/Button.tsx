import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { CONTROL_HEIGHT, RADIUS, TOUCH_TARGET } from '@/theme/metrics';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type Look = 'primary' | 'outline' | 'tinted' | 'quiet' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  iconAfter?: IconName;
  /** Its share of the free width in a `ButtonRow`. */
  grow?: number;
  busy?: boolean;
  disabled?: boolean;
}

const TONES: Record<Look, Tone> = {
  primary: 'onAccent',
  outline: 'text',
  tinted: 'accent',
  quiet: 'accent',
  danger: 'onAccent',
};

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  iconAfter,
  grow,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[disabled ? 'faint' : TONES[look]];
  const isSmall = look === 'tinted' || look === 'quiet';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[look],
        disabled && styles.disabled,
        { flexGrow: grow },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={isSmall ? 'compact' : 'body'}
        weight="bold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      {iconAfter && <Icon name={iconAfter} size={18} color={color} />}
    </Touchable>
  );
}

/** Buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={10}>
      {children}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  label: { textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.outline },
  tinted: { backgroundColor: palette.accentFill },
  quiet: {},
  danger: { backgroundColor: palette.danger },
  disabled: { backgroundColor: palette.inset },
}));
