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
  const loadApp = (): Promise<typeof import('./renderApp')> =>
    pageLoad.then(() => import('./renderApp'));
  if (!window.isSecureContext) {
    return (await loadApp()).showInsecureAddress();
  }
  await acquireTabLock(async requestHandover => (await loadApp()).showOtherTab(requestHandover));
  const database = createBrowserDatabase();
  // The first use of Intl loads its data, which takes as long as the rest of the code does.
  new Intl.DateTimeFormat().format();
  const { renderApp } = await loadApp();
  renderApp(database, await loadOptions());
}
