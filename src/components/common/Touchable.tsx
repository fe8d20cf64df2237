import type { ReactNode, Ref } from 'react';
import {
  Platform,
  type AccessibilityProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/hooks/usePalette';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** In a browser Space presses only buttons, yet people expect it of switches, tabs and radios too. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyPress): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

export function Touchable({
  role = 'button',
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  const { ripple } = usePalette();
  return (
    <TouchableRipple
      role={role}
      onPress={() => onPress()}
      borderless
      rippleColor={ripple}
      underlayColor={ripple}
      {...(Platform.OS === 'web' && role !== 'button' && pressOnSpace(onPress))}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
