import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { App } from '@stopfolio/mobile/src/App';
import {
  BlockingMessage,
  type BlockingMessageProps,
} from '@stopfolio/mobile/src/components/BlockingMessage';
import { i18n } from '@stopfolio/mobile/src/i18n/i18n';
import { ROOT_ROUTES } from '@stopfolio/mobile/src/navigation/rootRoutes';
import { ThemeProvider } from '@stopfolio/mobile/src/theme/ThemeProvider';
import { useTheme } from '@stopfolio/mobile/src/theme/useTheme';
import AppWindow from 'lucide-react-native/icons/app-window';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { acquireTabLock } from './acquireTabLock';
import { handleBackOnFirstEntry } from './handleBackOnFirstEntry';
import { handleLayerKeys } from './handleLayerKeys';
import './page.css';
import { orderListCells } from './orderListCells';

export async function renderApp(
  createAdapters: () => PlatformAdapters,
  overlay?: ReactNode,
): Promise<void> {
  document.addEventListener('keydown', orderListCells, { capture: true });
  const root = createRoot(document.getElementById('root')!);
  const showMessage = (props: BlockingMessageProps): void =>
    root.render(
      <ThemeProvider>
        <BlockingMessage {...props} />
      </ThemeProvider>,
    );
  if (!window.isSecureContext) {
    return showMessage({
      icon: Lock,
      title: i18n.t('insecureAddress.title'),
      message: i18n.t('insecureAddress.message'),
    });
  }
  void ROOT_ROUTES.TripList.component.preloadModule();
  void ROOT_ROUTES.TripDetail.component.preloadModule();
  await acquireTabLock(requestHandover =>
    showMessage({
      icon: AppWindow,
      title: i18n.t('otherTab.title'),
      message: i18n.t('otherTab.message'),
      action: { label: i18n.t('otherTab.action'), onPress: requestHandover },
    }),
  );
  handleLayerKeys();
  handleBackOnFirstEntry();
  root.render(
    <App adapters={createAdapters()}>
      <PageTheme />
      {overlay}
    </App>,
  );
}

/** Gives scroll bars and the window's title bar the app's theme. */
function PageTheme(): ReactNode {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [isDark]);
  return <meta name="theme-color" content={colors.background} />;
}
