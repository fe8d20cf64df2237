import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  iconAfter?: IconName;
  highlighted?: boolean;
  /** Sets it off from a sheet, which has the colour that it has on a page. */
  inset?: boolean;
}

export function Chip({
  label,
  icon,
  iconAfter,
  highlighted,
  inset,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[highlighted ? 'accent' : 'text'];
  return (
    <Touchable style={styles.target} aria-label={label} {...props}>
      <Row gap={6} style={[styles.chip, inset && styles.inset, highlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="secondary" weight="semibold" color={color}>
          {label}
        </AppText>
        {iconAfter && <Icon name={iconAfter} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

export function ChipRow(props: ViewProps): ReactNode {
  return <View style={useStyles().row} {...props} />;
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -4 },
  // The chip is drawn 36 points high inside a target of 44.
  target: { maxWidth: '100%', paddingVertical: 4, borderRadius: RADIUS.sheet },
  chip: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  inset: { paddingHorizontal: 10, backgroundColor: palette.inset },
  highlighted: { borderColor: palette.accent, backgroundColor: palette.accentFill },
}));
