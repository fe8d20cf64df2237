import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { IconDisc } from '@/components/common/IconDisc';
import { localTime, shortDateText, timeText } from '@/domain/dates';
import { STAGES, type Repair, type Stage } from '@/domain/model';
import { arrivalAt } from '@/domain/repair/stages';
import { joined } from '@/domain/text';
import { useAppState } from '@/hooks/useApp';
import { useGlide } from '@/hooks/useGlide';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

import { STAGE_ICONS } from './StagePill';

const DISC = 36;
const HALO = 4;

const STANDINGS = {
  passed: { tone: 'text', spoken: 'done' },
  current: { tone: 'accent', spoken: 'current stage' },
  ahead: { tone: 'faint', spoken: 'not reached' },
} as const;

function TrackerStep({ repair, stage }: { repair: Repair; stage: Stage }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const today = useAppState((state) => state.today);
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);

  const lead = STAGES.indexOf(stage) - STAGES.indexOf(repair.stage);
  const standing = lead < 0 ? 'passed' : lead === 0 ? 'current' : 'ahead';
  const icon = ({ passed: 'checkmark', current: STAGE_ICONS[stage], ahead: null } as const)[
    standing
  ];
  const arrival = arrivalAt(repair, stage);
  const reached = [
    arrival && shortDateText(arrival.date, today),
    arrival?.at && timeText(localTime(arrival.at), uses24HourClock),
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={joined([stage, STANDINGS[standing].spoken, ...reached], ', ')}
      style={styles.step}
    >
      <View style={[styles.halo, standing === 'current' && styles.lit]}>
        <IconDisc
          icon={icon}
          size={DISC}
          tint={{ text: palette.onAccent, fill: icon ? palette.accent : palette.inset }}
        />
      </View>
      <AppText
        variant="caption"
        weight="bold"
        tone={STANDINGS[standing].tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {stage}
      </AppText>
      {/* Four columns leave little room, and History has the same times at full size. */}
      <AppText variant="caption" tone="faint" maxFontSizeMultiplier={1.5} style={styles.reached}>
        {joined(reached, '\n')}
      </AppText>
    </View>
  );
}

export function StageTracker({ repair }: { repair: Repair }): ReactNode {
  const styles = useStyles();
  const share = useGlide(STAGES.indexOf(repair.stage) / (STAGES.length - 1), 0);
  const filled = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  return (
    <View style={styles.tracker}>
      <View style={styles.line}>
        <Animated.View style={[styles.filled, filled]} />
      </View>
      <View role="list" aria-label="Stages" style={styles.steps}>
        {STAGES.map((stage) => (
          <TrackerStep key={stage} repair={repair} stage={stage} />
        ))}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  tracker: { marginHorizontal: -8 },
  // It runs from the middle of the first of four columns to the middle of the last.
  line: {
    position: 'absolute',
    top: HALO + DISC / 2 - 1,
    left: '12.5%',
    right: '12.5%',
    backgroundColor: palette.inset,
  },
  filled: { height: 3, backgroundColor: palette.accent },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center' },
  halo: { marginBottom: 2, padding: HALO, borderRadius: RADIUS.round },
  lit: { backgroundColor: palette.accentFill },
  reached: { paddingHorizontal: 5, textAlign: 'center' },
}));
