import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { viewerHtml } from '../../services/viewerBundle';
import { PageFrame } from './PageFrame';

/** Home has been drawn by then, and is still being read. */
const AFTER_MS = 800;

/** The worker's code is most of the page, and of no use here: each worker compiles it anew. */
function withoutWorker(html: string): string {
  const start = html.indexOf('>', html.indexOf('id="worker"')) + 1;
  return html.slice(0, start) + html.slice(html.indexOf('</script>', start));
}

const ignore = () => {};

/**
 * Loads the PDF page once, out of sight, so that the first document finds the web engine running
 * and the page's script compiled. It is never given a document.
 */
export function ViewerWarmUp() {
  const [html, setHtml] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(
      () => setHtml(withoutWorker(viewerHtml())),
      AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return (
    html !== undefined && (
      <View aria-hidden style={styles.away}>
        <PageFrame
          ref={null}
          html={html}
          label=""
          onMessage={ignore}
          onScroll={ignore}
          onGone={() => setHtml(undefined)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // On a phone, `display: none` would make no native view at all.
  away: Platform.OS === 'web' ? { display: 'none' } : { width: 0, height: 0 },
});
