import { type ComponentRef, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { viewerHtml } from '../../services/viewerBundle';
import { makeStyles } from '../../theme';
import type { PageFrameProps } from './pageFrameProps';

/** Gives the page an origin of its own. The name is reserved, and resolves nowhere. */
const ADDRESS = 'https://viewer.invalid/';

/** An address outside this list would open in the system's browser, so all are refused below. */
const ANY_ORIGIN = ['*'];

/** The library warns if this array changes, and Android takes no plain string. */
const NO_DETECTORS: ['none'] = ['none'];

/** The PDF page, shut off from the network, files and storage. */
export function PageFrame({ ref, label, onMessage, onGone }: PageFrameProps) {
  const styles = useStyles();
  const webView = useRef<ComponentRef<typeof WebView>>(null);
  useImperativeHandle(
    ref,
    () => ({ post: text => webView.current?.postMessage(text) }),
    [],
  );
  return (
    <WebView
      ref={webView}
      accessibilityLabel={label}
      style={styles.frame}
      source={{ html: viewerHtml(), baseUrl: ADDRESS }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === ADDRESS}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={() => onGone()}
      onContentProcessDidTerminate={() => onGone()}
      incognito
      cacheEnabled={false}
      allowFileAccess={false}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DETECTORS}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      automaticallyAdjustContentInsets={false}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { flex: 1, backgroundColor: colours.clear },
}));
