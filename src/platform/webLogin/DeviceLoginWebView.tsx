import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { WebView } from 'react-native-webview';

import type { LoginWebViewProps } from './loginWebView';

interface NetworkingModule extends TurboModule {
  clearCookies(callback: (hadCookies: boolean) => void): void;
}

/** On Android, `incognito` clears cookies only at the start. Networking shares that cookie store. */
function clearAndroidCookies() {
  if (Platform.OS !== 'android') return;
  TurboModuleRegistry.getEnforcing<NetworkingModule>('Networking').clearCookies(noop);
}

export function DeviceLoginWebView(props: LoginWebViewProps) {
  const { startUrl, injectedScript, onMessage, onPageLoad, onLoadError } = props;
  useEffect(() => clearAndroidCookies, []);

  return (
    <WebView
      incognito
      startInLoadingState
      source={{ uri: startUrl }}
      injectedJavaScript={injectedScript}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data, nativeEvent.url)}
      // A URL outside the whitelist would be handed to another app, so every URL is checked here.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => /^(https|about):/.test(url)}
      onLoad={({ nativeEvent }) => onPageLoad(nativeEvent.url)}
      onError={onLoadError}
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
