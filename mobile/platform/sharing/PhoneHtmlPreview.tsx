import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../../src/adapters/HtmlPreview';

export function PhoneHtmlPreview({ html, label }: HtmlPreviewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      // A URL outside this list would be opened in the system's browser instead of being refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      fraudulentWebsiteWarningEnabled={false}
      incognito
    />
  );
}
