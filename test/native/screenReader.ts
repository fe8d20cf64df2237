import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

/** Only Android has live regions. View supports the `aria-live` alias, but Text ignores it. */
function isInLiveRegion(text: string) {
  if (Platform.OS !== 'android') return false;
  const liveRegions = screen.UNSAFE_root.findAll(({ type, props }) => {
    const liveMode = props.accessibilityLiveRegion ?? (type === 'View' && props['aria-live']);
    return liveMode === 'polite' || liveMode === 'assertive';
  });
  return liveRegions.some((region) => within(region).queryByText(text) !== null);
}

/** Returns whether VoiceOver or TalkBack reads `text` without the user moving the focus to it. */
export function isAnnounced(text: string) {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  return calls.some(([announcement]) => announcement === text) || isInLiveRegion(text);
}
