import { COMPLETE_APP_CACHE } from '@stopfolio/core/foundation/adapters/AppCache';
import { createBrowserAdapters } from '@stopfolio/frontend/src/adapters/createBrowserAdapters';
import { startApp } from '@stopfolio/frontend/src/startApp';
import { addDevAdapters } from '../panel/addDevAdapters';
import { DevPanel } from '../panel/DevPanel';

// The development server has no service worker to wait for.
void startApp(async () => ({
  createAdapters: database =>
    addDevAdapters({ ...createBrowserAdapters(database), appCache: COMPLETE_APP_CACHE }),
  overlay: <DevPanel />,
}));
