import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useAppState } from '@/hooks/useApp';
import { useLifecycle } from '@/hooks/useLifecycle';
import { FONT_FILES } from '@/theme/fontFiles';

/** Leaves the splash up until the stored theme and the fonts are known, so no wrong frame shows. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  useLifecycle();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isLoading = useAppState((state) => state.phase === 'loading');
  const canShow = !isLoading && (hasFonts || fontError !== null);

  useEffect(() => {
    if (canShow) hideSplash();
  }, [canShow]);

  return canShow ? children : null;
}
