import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { numberText } from '@/domain/text';
import { daysLeft, shareLeft, statusOf, type Cover, type Outlook } from '@/domain/warranty/status';
import { remainingText } from '@/domain/warranty/wording';
import { useGlide } from '@/hooks/useGlide';
import { usePalette } from '@/hooks/usePalette';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 47, strokeWidth: 9, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

const Arc = Animated.createAnimatedComponent(Circle);

function Countdown({ days }: { days: number }): ReactNode {
  if (days === 0) {
    return (
      <AppText variant="compact" weight="heavy">
        Ends today
      </AppText>
    );
  }
  return (
    <>
      <AppText variant={days < 1000 ? 'figure' : 'screenTitle'}>{numberText(days)}</AppText>
      <AppText variant="caption" tone="muted">
        {days === 1 ? 'day left' : 'days left'}
      </AppText>
    </>
  );
}

export function CoverRing({ cover, outlook }: { cover: Cover; outlook: Outlook }): ReactNode {
  const palette = usePalette();
  const size = SIZE * Math.max(1, useWindowDimensions().fontScale);
  const status = statusOf(cover, outlook);
  const tint = palette.status[status];
  const isOver = status === 'expired';
  const share = useGlide(shareLeft(cover, outlook.today), 0);
  const sweep = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - Math.max(0.005, share.get())),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={remainingText(cover, outlook.today)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={isOver ? tint.fill : palette.inset} />
          {!isOver && (
            <Arc
              {...RING}
              stroke={tint.bar}
              strokeLinecap="round"
              strokeDasharray={LENGTH}
              animatedProps={sweep}
            />
          )}
        </Svg>
      </View>
      {isOver ? (
        <Icon name="shield-outline" size={38} color={tint.text} />
      ) : (
        <Countdown days={daysLeft(cover, outlook.today)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
