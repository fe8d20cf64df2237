import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` to the screen reader on mount and on each change. `aria-live` is no
 * substitute: iOS has no live regions, and Android ignores the prop on a Text.
 */
export function useAnnouncement(message: string, { isEnabled = true } = {}): void {
  useEffect(() => {
    if (isEnabled) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isEnabled]);
}
