import type { ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/metrics';

interface FieldFrameProps {
  label: string;
  /** Shown at the end of the label's line. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

export function FieldError({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" tone="danger">
      {text}
    </AppText>
  );
}

/** A label above a control, and its error or hint beneath. */
export function FieldFrame({
  label,
  aside,
  hint,
  error,
  ref,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {/* The control carries the same name, so a screen reader would say it twice. */}
      <Row spread aria-hidden>
        <AppText variant="secondary" weight="bold">
          {label}
        </AppText>
        {aside}
      </Row>
      {children}
      {error && <FieldError text={error} />}
      {hint && !error && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function useInputBox(state: { error?: string; isFocused?: boolean }): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, state.isFocused && styles.focused, state.error !== undefined && styles.wrong];
}

interface BoxedValueProps {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  iconAfter: IconName;
}

/** What an input box shows when its value is picked and not typed. */
export function BoxedValue({ text, isPlaceholder, icon, iconAfter }: BoxedValueProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row style={styles.value} aria-hidden>
      {icon && <Icon name={icon} color={palette.accent} />}
      <Column fill>
        <AppText tone={isPlaceholder ? 'faint' : 'text'}>{text}</AppText>
      </Column>
      <Icon name={iconAfter} size={18} color={palette.muted} />
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.input,
    backgroundColor: palette.card,
  },
  // A shadow thickens the border without moving the text.
  focused: { borderColor: palette.accent, boxShadow: `inset 0px 0px 0px 1px ${palette.accent}` },
  wrong: { borderColor: palette.danger, boxShadow: `inset 0px 0px 0px 1px ${palette.danger}` },
  value: { flex: 1, paddingHorizontal: 12, paddingVertical: 8 },
}));
