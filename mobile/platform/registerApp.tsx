import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as componentName } from '../app.json';
import type { PlatformAdapters } from '../src/adapters/PlatformAdapters';
import { App } from '../src/App';

export function registerApp(adapters: PlatformAdapters, overlay?: ReactNode): void {
  const PhoneApp = (): ReactNode => <App adapters={adapters}>{overlay}</App>;
  AppRegistry.registerComponent(componentName, () => PhoneApp);
}
