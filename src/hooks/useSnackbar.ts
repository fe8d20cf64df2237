import { useAppParts } from '@/providers/AppProvider';

const SHOWN_MS = 4000;

export function useSnackbar(): (text: string) => void {
  const { snackbar } = useAppParts();
  return (text) => snackbar.setState({ snack: { text, until: Date.now() + SHOWN_MS } });
}
