import { fromByteArray } from 'react-native-quick-base64';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DecoderMessage, DecoderRequest } from '../../src/adapters/decoderPageProtocol';
import { html } from './decoderPage.generated';

export interface DecoderWebViewProps {
  job: { method: DecoderRequest['method']; bytes: Uint8Array } | null;
  onMessage(message: DecoderMessage): void;
  onCrash(): void;
}

const SOURCE = { html };

export function DecoderWebView({ job, onMessage, onCrash }: DecoderWebViewProps): ReactNode {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && job) {
      const request: DecoderRequest = { method: job.method, base64: fromByteArray(job.bytes) };
      const failure: DecoderMessage = { type: 'error', message: 'the decoder page did not start' };
      // An outdated web view loads the page but cannot run its script.
      webViewRef.current?.injectJavaScript(
        `window.handleRequest ? handleRequest(${JSON.stringify(request)}) : ReactNativeWebView.postMessage('${JSON.stringify(failure)}'); true;`,
      );
    }
  }, [isLoaded, job]);

  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webViewRef}
        source={SOURCE}
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onLoad={() => setIsLoaded(true)}
        onMessage={event => onMessage(JSON.parse(event.nativeEvent.data))}
        onError={onCrash}
        onRenderProcessGone={onCrash}
        onContentProcessDidTerminate={onCrash}
        fraudulentWebsiteWarningEnabled={false}
        incognito
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
