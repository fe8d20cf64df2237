import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its preceding siblings for `DOUBLE_TAP_TIMEOUT_MS` after mount, so that the
 * second tap of a double tap cannot press a control that the first tap revealed.
 */
export function DoubleTapGuard(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
