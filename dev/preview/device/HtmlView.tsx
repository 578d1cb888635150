import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import type { HtmlViewProps } from '../../../src/device/Device';

const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
</script>`;

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0, background: 'white' };

export function HtmlView({ html, onMessage, ref }: HtmlViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: message => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function receive(event: MessageEvent<string>): void {
      if (event.source === frame.current?.contentWindow) {
        onMessage?.(event.data);
      }
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title="Document"
      sandbox={onMessage ? 'allow-scripts' : ''}
      srcDoc={onMessage ? BRIDGE + html : html}
      style={FRAME_STYLE}
    />
  );
}
