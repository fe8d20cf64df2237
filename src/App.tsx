import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/layout/CrashGuard';
import { useAppState } from '@/hooks/useApp';
import { AppNavigation } from '@/navigation/AppNavigation';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { AppProvider } from '@/providers/AppProvider';
import { LaunchGate } from '@/providers/LaunchGate';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import type { Services } from '@/services';

function Screens(): ReactNode {
  const phase = useAppState((state) => state.phase);
  if (phase === 'loading') return null;
  return phase === 'ready' ? <AppNavigation /> : <RecoveryScreen trouble={phase} />;
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <AppProvider services={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LaunchGate>
            <AppearanceProvider>
              <CrashGuard>
                <Screens />
              </CrashGuard>
            </AppearanceProvider>
          </LaunchGate>
        </SafeAreaProvider>
      </AppProvider>
    </GestureHandlerRootView>
  );
}
