import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import type { Tint } from '@/theme/palettes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export function Pill({
  icon,
  label,
  tint,
}: {
  icon: IconName;
  label: string;
  tint: Tint;
}): ReactNode {
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: tint.fill }]}>
      <Icon name={icon} size={13} color={tint.text} />
      <AppText variant="caption" weight="bold" color={tint.text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingVertical: 4,
    paddingStart: 8,
    paddingEnd: 10,
    borderRadius: RADIUS.round,
  },
});
