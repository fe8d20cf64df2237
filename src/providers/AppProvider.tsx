import { randomUUID } from 'expo-crypto';
import { createContext, use, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services';
import { createAppStore, type AppStore } from '@/store/appStore';

export interface Snack {
  text: string;
  /** When it goes, in milliseconds since 1970. */
  until: number;
}

interface AppParts extends AppStore {
  services: Services;
  /** Kept above the screens, so that a message outlives the form that sent it. */
  snackbar: StoreApi<{ snack: Snack | null }>;
  /** `openCount` is the number of mounted dialogs and sheets. */
  overlays: StoreApi<{ openCount: number }>;
}

const AppContext = createContext<AppParts | null>(null);

export function AppProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [parts] = useState<AppParts>(() => ({
    ...createAppStore({ ...services, now: () => new Date(), newId: randomUUID }),
    services,
    snackbar: createStore<{ snack: Snack | null }>(() => ({ snack: null })),
    overlays: createStore(() => ({ openCount: 0 })),
  }));
  return <AppContext value={parts}>{children}</AppContext>;
}

export function useAppParts(): AppParts {
  const parts = use(AppContext);
  if (!parts) throw new Error('AppProvider is missing');
  return parts;
}
