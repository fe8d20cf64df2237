import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { numberText } from '@/domain/text';
import type { Status } from '@/domain/warranty/status';
import { STATUS_NAMES } from '@/domain/warranty/wording';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

interface StatusFiltersProps {
  counts: Record<Status, number>;
  value: Status | null;
  onChange: (status: Status | null) => void;
}

export function StatusFilters({ counts, value, onChange }: StatusFiltersProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const totalCount = counts.active + counts.soon + counts.expired;
  // A smaller font keeps counts of four or five digits on one row.
  const countVariant = totalCount < 1000 ? 'barTitle' : 'compact';
  const tile = (status: Status | null): ReactNode => {
    const name = status ? STATUS_NAMES[status] : 'All';
    const count = numberText(status ? counts[status] : totalCount);
    const isChosen = status === value;
    const color = isChosen ? palette.chosenTile.text : palette.onHeader;
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={`${name}, ${count}`}
        onPress={() => onChange(status)}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        <Row gap={5}>
          <AppText variant={countVariant} weight="heavy" color={color}>
            {count}
          </AppText>
          {status && (
            <View
              style={[
                styles.dot,
                { backgroundColor: isChosen ? color : palette.status[status].onHeader },
              ]}
            />
          )}
        </Row>
        <AppText variant="caption" weight="semibold" color={color}>
          {name}
        </AppText>
      </Touchable>
    );
  };

  // In pairs, so that large counts or large text give two even rows.
  return (
    <Row wrap gap={7} role="radiogroup" aria-label="Status" style={styles.tiles}>
      <Row wrap gap={7} style={styles.pair}>
        {tile(null)}
        {tile('active')}
      </Row>
      <Row wrap gap={7} style={styles.pair}>
        {tile('soon')}
        {tile('expired')}
      </Row>
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  pair: { flexGrow: 1, maxWidth: '100%' },
  tiles: { paddingBottom: 14 },
  tile: {
    flexGrow: 1,
    minWidth: 44,
    padding: 9,
    borderRadius: RADIUS.card,
    backgroundColor: palette.headerTile,
  },
  chosen: { backgroundColor: palette.chosenTile.fill },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
}));
