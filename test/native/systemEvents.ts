import { act, fireEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { getNativeView } from './nativeViews';
import { flushTransitions, getOpenModal } from './userActions';

/** Android sends the back button to an open Modal, and to BackHandler only when there is none. */
export async function pressAndroidBack() {
  const modal = getOpenModal();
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
