import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';

import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'text',
  size = 24,
  ...props
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={size} color={props.disabled ? palette.outline : palette[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
