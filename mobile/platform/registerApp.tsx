import { useEffect, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as componentName } from '../app.json';
import type { PlatformAdapters } from '../src/adapters/PlatformAdapters';
import { App } from '../src/App';
import { DocumentDecoderHost } from './documents/phoneDocumentDecoder';
import { reportLaunchUrl } from './media/observeOpenedFiles';

export function registerApp(adapters: PlatformAdapters, overlay?: ReactNode): void {
  function PhoneApp(): ReactNode {
    useEffect(reportLaunchUrl, []);
    return (
      <App adapters={adapters}>
        {overlay}
        <DocumentDecoderHost />
      </App>
    );
  }
  AppRegistry.registerComponent(componentName, () => PhoneApp);
}
