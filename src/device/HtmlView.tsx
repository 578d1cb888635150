import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from './Device';

export function HtmlView({ html, onMessage, ref }: HtmlViewProps): ReactElement {
  const webView = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      // The library's own postMessage reaches `window` on iOS, but `document` on Android.
      postMessage: data =>
        webView.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })})); true;`,
        ),
    }),
    [],
  );

  return (
    <WebView
      ref={webView}
      source={{ html }}
      javaScriptEnabled={onMessage !== undefined}
      onMessage={onMessage && (event => onMessage(event.nativeEvent.data))}
      // An address outside the whitelist, or meant for a new window, would open in the browser.
      originWhitelist={['*']}
      onOpenWindow={() => {}}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      keyboardDisplayRequiresUserAction={false}
    />
  );
}
