import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { MARK } from '@/theme/mark';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={MARK.cornerRadius} fill={MARK.ground} />
      <Path d={MARK.shield} fill={MARK.figure} />
      <Path d={MARK.spanner} transform={MARK.spannerTurn} fill={MARK.ground} />
    </Svg>
  );
}
