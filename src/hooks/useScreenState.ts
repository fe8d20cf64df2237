import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import type { AppState } from '@/store/state';

import { useAppState } from './useApp';

/**
 * Like `useAppState`, but an unfocused screen receives updates at low priority. A save therefore
 * shows its result before the lists lower in the stack sort their records again.
 */
export function useScreenState<Selected>(selector: (state: AppState) => Selected): Selected {
  const value = useAppState(selector);
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
