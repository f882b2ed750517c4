import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformAdapters } from './adapters/PlatformAdapters';
import { createLazyComponent } from './components/LazyComponent';
import { EmergencyCardContext } from './components/EmergencyButton';
import { useSettings } from './hooks/useSettings';
import { i18n } from './i18n/i18n';
import { RootLayer } from './navigation/RootLayer';
import { RootNavigator } from './navigation/RootNavigator';
import { StartFailureScreen } from './screens/recovery/StartFailureScreen';
import { useAppLifecycle } from './navigation/useAppLifecycle';
import { ServicesContext } from './services/useServices';
import { ThemeProvider } from './theme/ThemeProvider';

const EmergencyCard = createLazyComponent(
  async () => (await import('./features/emergency/EmergencyCard')).EmergencyCard,
);

export interface AppProps {
  adapters: PlatformAdapters;
  /** Drawn over the screens, with access to the services and the navigation. */
  children?: ReactNode;
}

export function App({ adapters, children }: AppProps): ReactNode {
  const lifecycle = useAppLifecycle(adapters);
  const [wasErased, setWasErased] = useState(false);
  if (lifecycle.phase === 'erasing' && !wasErased) {
    setWasErased(true);
  }
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {lifecycle.phase === 'failed' && (
          <ThemeProvider>
            <StartFailureScreen error={lifecycle.error} onRetry={lifecycle.retryStart} />
          </ThemeProvider>
        )}
        {lifecycle.phase === 'running' && (
          <ServicesContext value={lifecycle.services}>
            <QueryClientProvider client={lifecycle.services.queryClient}>
              <PreferredTheme>
                <EmergencyCardContext value={EmergencyCard}>
                  <RootLayer>
                    <RootNavigator ignoresInitialLink={wasErased}>{children}</RootNavigator>
                  </RootLayer>
                </EmergencyCardContext>
              </PreferredTheme>
            </QueryClientProvider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

function PreferredTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider preference={useSettings().theme}>{children}</ThemeProvider>;
}
