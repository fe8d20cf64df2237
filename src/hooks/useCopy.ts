import { setStringAsync } from 'expo-clipboard';

import { useSnackbar } from './useSnackbar';

/** Copies text and says whether that worked. */
export function useCopy(): (name: string, text: string) => Promise<void> {
  const showSnackbar = useSnackbar();
  return async (name, text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showSnackbar(isCopied ? `${name} copied` : "Couldn't copy. Try again");
  };
}
