import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Cell, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import type { ChoiceProps } from '@/components/overlays/OptionRows';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? palette.onAccent : palette.text;
        return (
          <Cell key={option.value} needs={72}>
            <Touchable
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <Row gap={5} style={[styles.segment, isChosen && styles.chosen]}>
                {option.icon && <Icon name={option.icon} size={16} color={color} />}
                <AppText variant="compact" weight="semibold" color={color}>
                  {option.label}
                </AppText>
              </Row>
            </Touchable>
          </Cell>
        );
      })}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    backgroundColor: palette.inset,
  },
  target: { padding: 4, borderRadius: RADIUS.card },
  segment: { minHeight: 38, justifyContent: 'center', borderRadius: 8 },
  chosen: { backgroundColor: palette.accent },
}));
