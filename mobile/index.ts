import './platform/polyfills/installPolyfills';
import { createPhoneAdapters } from './platform/createPhoneAdapters';
import { registerApp } from './platform/registerApp';

registerApp(createPhoneAdapters());
