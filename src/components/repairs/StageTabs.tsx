import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { STAGES, type Stage } from '@/domain/model';
import { countStages } from '@/domain/repair/lists';
import { numberText } from '@/domain/text';
import { useAppState } from '@/hooks/useApp';
import { paletteStyles } from '@/hooks/usePalette';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';

interface StageTabsProps {
  value: Stage | null;
  onChange: (stage: Stage | null) => void;
}

export function StageTabs({ value, onChange }: StageTabsProps): ReactNode {
  const styles = useStyles();
  const repairs = useAppState((state) => state.repairs);
  return (
    <Row wrap gap={0} role="tablist" aria-label="Stage" style={styles.tabs}>
      {[null, ...STAGES].map((stage) => {
        const name = stage ?? 'All';
        const count = numberText(stage ? countStages(repairs)[stage] : repairs.size);
        const isChosen = stage === value;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isChosen}
            aria-label={`${name}, ${count}`}
            onPress={() => onChange(stage)}
            style={styles.tab}
          >
            <AppText variant="cardTitle" weight="heavy" tone="onHeader">
              {count}
            </AppText>
            <AppText
              variant="caption"
              weight={isChosen ? 'bold' : 'semibold'}
              tone={isChosen ? 'onHeader' : 'onHeaderSoft'}
            >
              {name}
            </AppText>
            <View style={[styles.underline, isChosen && styles.chosen]} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  tabs: { marginHorizontal: -6, paddingBottom: 6 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    paddingHorizontal: 1,
    paddingTop: 2,
    borderRadius: 6,
  },
  underline: { width: TOUCH_TARGET, height: 3, marginTop: 8, borderRadius: RADIUS.round },
  chosen: { backgroundColor: palette.onHeader },
}));
