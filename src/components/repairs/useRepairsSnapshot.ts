import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ById, Repair } from '@/domain/model';
import { useAppParts } from '@/providers/AppProvider';

/**
 * Returns the jobs as they were when the screen last gained focus. The repair form uses this so
 * that its own save does not rebuild the suggestion indexes just before it closes.
 */
export function useRepairsSnapshot(): ById<Repair> {
  const { state } = useAppParts();
  const [repairs, setRepairs] = useState(state.getState().repairs);
  useFocusEffect(useCallback(() => setRepairs(state.getState().repairs), [state]));
  return repairs;
}
