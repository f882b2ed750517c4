import { createBrowserAdapters } from '@stopfolio/frontend/src/adapters/createBrowserAdapters';
import { renderApp } from '@stopfolio/frontend/src/renderApp';
import { addDevAdapters } from '../panel/addDevAdapters';
import { DevPanel } from '../panel/DevPanel';

void renderApp(() => addDevAdapters(createBrowserAdapters()), <DevPanel />);
