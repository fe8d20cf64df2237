import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import { flushTransitions } from './userActions';

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

/** Returns the View that each KeyboardAvoidingView measures and pads. */
function getKeyboardContainers() {
  return screen.UNSAFE_getAllByType(KeyboardAvoidingView).map((view) => view.findByType(View));
}

export async function showKeyboard(height: number) {
  // Jest has no layout pass, and the padding is computed from the container's frame.
  for (const container of getKeyboardContainers()) {
    fireEvent(container, 'layout', { persist: jest.fn(), nativeEvent: { layout: WINDOW_FRAME } });
  }
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: WINDOW_FRAME.height - height, height };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  await flushTransitions();
}

export async function hideKeyboard() {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';
  await act(async () => DeviceEventEmitter.emit(eventName));
  await flushTransitions();
}

/** Returns how far the innermost keyboard container lifts the button named `buttonName`. */
export function getKeyboardPadding(buttonName: string) {
  const container = getKeyboardContainers().findLast((view) =>
    within(view).queryByRole('button', { name: buttonName }),
  );
  return StyleSheet.flatten(container?.props.style)?.paddingBottom;
}
