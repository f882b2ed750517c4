import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { registerServiceWorker } from './registerServiceWorker';
import { renderApp } from './renderApp';

void renderApp(createBrowserAdapters);
registerServiceWorker();
