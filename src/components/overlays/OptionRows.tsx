import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { joined } from '@/domain/text';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/metrics';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Tells options of the same name apart. */
  detail?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRows<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            aria-label={joined([option.label, option.detail], ', ')}
            onPress={() => onChange(option.value)}
            style={[styles.row, isChosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} color={palette.accent} />}
            <Column fill>
              <AppText weight="semibold" tone={isChosen ? 'accent' : 'text'} numberOfLines={2}>
                {option.label}
              </AppText>
              {option.detail ? (
                <AppText variant="caption" tone="muted" numberOfLines={1}>
                  {option.detail}
                </AppText>
              ) : null}
            </Column>
            {isChosen && <Icon name="checkmark" color={palette.accent} />}
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: palette.accentFill },
}));
