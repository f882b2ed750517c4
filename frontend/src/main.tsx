import { startApp } from './startApp';

void startApp(async () => ({
  createAdapters: (await import('./adapters/createBrowserAdapters')).createBrowserAdapters,
})).then(async () => (await import('./registerServiceWorker')).registerServiceWorker());
