import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as componentName } from '../app.json';
import type { PlatformAdapters } from '../src/adapters/PlatformAdapters';
import { App } from '../src/App';
import { DocumentDecoderHost } from './documents/phoneDocumentDecoder';

export function registerApp(adapters: PlatformAdapters, overlay?: ReactNode): void {
  const PhoneApp = (): ReactNode => (
    <App adapters={adapters}>
      {overlay}
      <DocumentDecoderHost />
    </App>
  );
  AppRegistry.registerComponent(componentName, () => PhoneApp);
}
