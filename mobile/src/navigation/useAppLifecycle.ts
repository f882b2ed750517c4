import { useEffect, useState } from 'react';
import type { PlatformAdapters } from '../adapters/PlatformAdapters';
import { showSnackbar } from '../hooks/useSnackbarStore';
import { i18n } from '../i18n/i18n';
import { createServices, type AppServices } from '../services/createServices';
import { eraseDeviceData } from '../services/eraseDeviceData';
import type { AppContext } from '../services/useServices';

type LifecycleState =
  | { phase: 'starting' }
  | { phase: 'running'; services: AppContext }
  | { phase: 'erasing'; services: AppServices }
  | { phase: 'failed'; error: unknown; retryStart: () => void };

export function useAppLifecycle(adapters: PlatformAdapters): LifecycleState {
  const [state, setState] = useState<LifecycleState>({ phase: 'starting' });
  useEffect(() => {
    const restartApp = (): void => setState({ phase: 'starting' });
    if (state.phase === 'starting') {
      createServices(adapters).then(
        services =>
          setState({
            phase: 'running',
            services: { ...services, eraseDevice: () => setState({ phase: 'erasing', services }) },
          }),
        error => setState({ phase: 'failed', error, retryStart: restartApp }),
      );
    } else if (state.phase === 'erasing') {
      eraseDeviceData(state.services)
        .then(
          () => showSnackbar({ text: i18n.t('privacy:erase.done') }),
          () => showSnackbar({ text: i18n.t('privacy:erase.failed') }),
        )
        .finally(restartApp);
    }
  }, [adapters, state]);
  return state;
}
