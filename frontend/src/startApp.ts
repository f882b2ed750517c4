import { acquireTabLock } from './acquireTabLock';
import { createBrowserDatabase } from './adapters/base/createBrowserDatabase';
import type { AppOptions } from './renderApp';
import './page.css';

/**
 * Starts the database while the app's code loads. This module must stay small, because the worker
 * waits for everything that it imports.
 */
export async function startApp(loadOptions: () => Promise<AppOptions>): Promise<void> {
  // The build puts that code in a deferred script, which has run by this event.
  const pageLoad = new Promise(resolve => document.addEventListener('DOMContentLoaded', resolve));
  // React runs first, by itself. Inside the large script it would make Chromium parse that again.
  const loadApp = (): Promise<typeof import('./renderApp')> =>
    pageLoad.then(() => import('react-dom/client')).then(() => import('./renderApp'));
  if (!window.isSecureContext) {
    return (await loadApp()).showInsecureAddress();
  }
  const database = createBrowserDatabase();
  await acquireTabLock(async requestHandover => (await loadApp()).showOtherTab(requestHandover));
  database.openEarly();
  const { renderApp } = await loadApp();
  renderApp(database, await loadOptions());
}
