import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { joined } from '@/domain/text';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

import type { Section } from './routes';

const ICONS = {
  Warranties: 'shield-checkmark',
  Repairs: 'construct',
  Alerts: 'notifications',
  Search: 'search',
  Settings: 'settings',
} as const;

/** A count at the end of an entry, as it is drawn and as it is read out. */
export interface Tally {
  shown: ReactNode;
  spoken: string;
}

interface DrawerEntryProps {
  section: Section;
  isCurrent: boolean;
  tally?: Tally;
  onPress: () => void;
  ref?: Ref<View>;
}

export function DrawerEntry({
  section,
  isCurrent,
  tally,
  onPress,
  ref,
}: DrawerEntryProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[isCurrent ? 'accent' : 'text'];
  return (
    <Touchable
      ref={ref}
      testID={`drawer-${section.toLowerCase()}`}
      aria-label={joined([section, tally?.spoken], ', ')}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.entry, isCurrent && styles.current]}
    >
      <Icon
        name={isCurrent ? ICONS[section] : `${ICONS[section]}-outline`}
        size={22}
        color={color}
      />
      <Column fill>
        <Row wrap spread>
          <AppText weight={isCurrent ? 'bold' : 'semibold'} color={color}>
            {section}
          </AppText>
          {tally?.shown}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 15,
    borderRadius: RADIUS.card,
  },
  current: { backgroundColor: palette.accentFill },
}));
