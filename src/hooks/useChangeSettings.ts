import type { Settings } from '@/domain/model';

import { useActions } from './useApp';
import { useSnackbar } from './useSnackbar';
import { SAVE_FAILED } from './useTask';

/** For controls that save as they are touched. After a failure they still show the stored value. */
export function useChangeSettings(): (changed: Partial<Settings>) => Promise<void> {
  const { changeSettings } = useActions();
  const showSnackbar = useSnackbar();
  return (changed) => changeSettings(changed).catch(() => showSnackbar(SAVE_FAILED));
}
