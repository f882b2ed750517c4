import type { SqlDatabase } from '@stopfolio/core/foundation/adapters/SqlDatabase';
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
import { createRoot, type Root } from 'react-dom/client';
import { handleBackOnFirstEntry } from './handleBackOnFirstEntry';
import { handleLayerKeys } from './handleLayerKeys';
import { orderListCells } from './orderListCells';

/** Leaves the first screen's render uncontended. */
const PRELOAD_DELAY_MS = 300;

export interface AppOptions {
  createAdapters: (database: SqlDatabase) => PlatformAdapters;
  overlay?: ReactNode;
}

let root: Root | undefined;

function renderPage(content: ReactNode): void {
  root ??= createRoot(document.getElementById('root')!);
  root.render(content);
}

function showMessage(props: BlockingMessageProps): void {
  renderPage(
    <ThemeProvider>
      <BlockingMessage {...props} />
    </ThemeProvider>,
  );
}

export function showInsecureAddress(): void {
  showMessage({
    icon: Lock,
    title: i18n.t('insecureAddress.title'),
    message: i18n.t('insecureAddress.message'),
  });
}

export function showOtherTab(requestHandover: () => void): void {
  showMessage({
    icon: AppWindow,
    title: i18n.t('otherTab.title'),
    message: i18n.t('otherTab.message'),
    action: { label: i18n.t('otherTab.action'), onPress: requestHandover },
  });
}

export function renderApp(database: SqlDatabase, { createAdapters, overlay }: AppOptions): void {
  void ROOT_ROUTES.TripList.component.preloadModule();
  setTimeout(ROOT_ROUTES.TripDetail.component.preloadModule, PRELOAD_DELAY_MS);
  // Intl loads its data at its first use, which the wait for the database can hide.
  setTimeout(() => new Intl.DateTimeFormat().format());
  document.addEventListener('keydown', orderListCells, { capture: true });
  handleLayerKeys();
  handleBackOnFirstEntry();
  renderPage(
    <App adapters={createAdapters(database)}>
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
