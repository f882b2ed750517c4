import { showSnackbar } from '../../mobile/src/hooks/useSnackbarStore';
import { i18n } from '@stopfolio/mobile/src/i18n/i18n';
import { registerSW } from 'virtual:pwa-register';

/** An update waits for the user or for the next start, so the open page never loses its code. */
export function registerServiceWorker(): void {
  const applyUpdate = registerSW({
    onNeedRefresh: () =>
      showSnackbar({
        text: i18n.t('update.message'),
        action: { label: i18n.t('update.action'), onPress: () => applyUpdate() },
      }),
  });
}
