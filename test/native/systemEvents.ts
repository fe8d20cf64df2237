import { act, fireEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { getNativeView, queryNativeViews, queryOpenModal } from './nativeViews';
import { flushTransitions } from './userActions';

/** Android sends the back button to an open Modal, and to BackHandler only when there is none. */
export async function pressAndroidBack() {
  const modal = queryOpenModal();
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushTransitions();
}

/** iOS completes the gesture natively, unless the screen has `preventNativeDismiss`. */
export async function swipeBackOnIos() {
  const topScreen = getNativeView('RNSScreen');
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await flushTransitions();
}

/** The preset's AppState mock only records its listeners, so they are called directly. */
export async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const [eventName, listener] of calls) {
      if (eventName === 'change') listener('active');
    }
  });
  await flushTransitions();
}

/** Simulates VoiceOver's two-finger scrub. */
export async function performEscapeGesture() {
  // A layout-only View is removed from the native tree, with its handler, unless `collapsable` is false.
  const target = queryNativeViews('View').findLast(
    ({ props }) => props.onAccessibilityEscape && props.collapsable === false,
  );
  if (target) fireEvent(target, 'accessibilityEscape');
  await flushTransitions();
}
