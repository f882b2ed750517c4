import { acquireTabLock } from './acquireTabLock';
import { createBrowserDatabase } from './adapters/base/createBrowserDatabase';
import type { AppOptions } from './renderApp';
import './page.css';

/**
 * Starts the database while the app's code loads. This module must stay small, because the worker
 * waits for everything that it imports.
 */
export async function startApp(loadOptions: () => Promise<AppOptions>): Promise<void> {
  const database =
    window.isSecureContext &&
    acquireTabLock(async requestHandover =>
      (await import('./renderApp')).showOtherTab(requestHandover),
    ).then(createBrowserDatabase);
  if (!database) {
    return (await import('./renderApp')).showInsecureAddress();
  }
  // A busy main thread would delay the worker's start.
  const openedDatabase = await database;
  const [{ renderApp }, options] = await Promise.all([import('./renderApp'), loadOptions()]);
  renderApp(openedDatabase, options);
}
