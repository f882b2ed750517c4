import '@stopfolio/mobile/platform/polyfills/installPolyfills';
import { createPhoneAdapters } from '@stopfolio/mobile/platform/createPhoneAdapters';
import { registerApp } from '@stopfolio/mobile/platform/registerApp';
import { addDevAdapters } from '../panel/addDevAdapters';
import { DevPanel } from '../panel/DevPanel';

registerApp(addDevAdapters(createPhoneAdapters()), <DevPanel />);
