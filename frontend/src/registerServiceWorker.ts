import { showSnackbar } from '../../mobile/src/hooks/useSnackbarStore';
import { i18n } from '@stopfolio/mobile/src/i18n/i18n';
import { registerSW } from 'virtual:pwa-register';

const INSTALLATION_CHECK_INTERVAL_MS = 10_000;

/** An update waits for the user or for the next start, so the open page never loses its code. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) {
    return;
  }
  const applyUpdate = registerSW({
    onNeedRefresh: () =>
      showSnackbar({
        text: i18n.t('update.message'),
        action: { label: i18n.t('update.action'), onPress: () => applyUpdate() },
      }),
  });
  scheduleInstallationCheck();
}

/** A browser abandons a first installation that the network interrupts, and does not repeat it. */
function scheduleInstallationCheck(): void {
  setTimeout(async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    if (registration?.active) {
      return;
    }
    if (navigator.onLine && !registration?.installing && !registration?.waiting) {
      registerServiceWorker();
    } else {
      scheduleInstallationCheck();
    }
  }, INSTALLATION_CHECK_INTERVAL_MS);
}
