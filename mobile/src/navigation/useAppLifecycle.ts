import { useEffect, useState } from 'react';
import type { PlatformAdapters } from '../adapters/PlatformAdapters';
import { showSnackbar } from '../hooks/useSnackbarStore';
import { i18n } from '../i18n/i18n';
import { createServices, type AppServices } from '../services/createServices';
import { eraseDeviceData } from '../services/eraseDeviceData';
import type { AppContext, ServicesInitializer } from '../services/useServices';

type LifecycleState =
  | { phase: 'starting'; initializeServices?: ServicesInitializer }
  | { phase: 'running'; services: AppContext }
  | { phase: 'erasing'; services: AppServices; initializeServices?: ServicesInitializer }
  | { phase: 'failed'; error: unknown; retryStart: () => void };

export function useAppLifecycle(adapters: PlatformAdapters): LifecycleState {
  const [state, setState] = useState<LifecycleState>({ phase: 'starting' });
  useEffect(() => {
    if (state.phase === 'starting') {
      createServices(adapters)
        .then(async services => {
          await state.initializeServices?.(services);
          const eraseDevice: AppContext['eraseDevice'] = initializeServices =>
            setState({ phase: 'erasing', services, initializeServices });
          setState({ phase: 'running', services: { ...services, eraseDevice } });
        })
        .catch(error => setState({ phase: 'failed', error, retryStart: () => setState(state) }));
    } else if (state.phase === 'erasing') {
      eraseDeviceData(state.services).then(
        () => {
          showSnackbar({ text: i18n.t('privacy:erase.done') });
          setState({ phase: 'starting', initializeServices: state.initializeServices });
        },
        () => {
          showSnackbar({ text: i18n.t('privacy:erase.failed') });
          setState({ phase: 'starting' });
        },
      );
    }
  }, [adapters, state]);
  return state;
}
