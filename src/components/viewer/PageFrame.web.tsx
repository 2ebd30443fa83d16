import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { viewerHtml } from '../../services/viewerBundle';
import type { PageFrameProps } from './pageFrameProps';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  // A frame whose scheme differs from its page's is painted opaque white.
  colorScheme: 'light',
} as const;

/** In screens. */
const KEY_SCROLL: Record<string, number> = {
  ArrowDown: 0.1,
  ArrowUp: -0.1,
  PageDown: 0.9,
  PageUp: -0.9,
};

/** The PDF page, in a frame with no origin: it can reach neither the app nor its storage. */
export function PageFrame({ ref, label, onMessage, onScroll }: PageFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      post: text => frame.current?.contentWindow?.postMessage(text, '*'),
    }),
    [],
  );

  const receive = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') {
      onMessage(data);
    }
  });

  const scrollByKey = useEffectEvent((event: KeyboardEvent) => {
    const screens = KEY_SCROLL[event.key];
    const isElsewhere = (event.target as Element).closest(
      'input, textarea, select, [role=slider], [role=dialog]',
    );
    const height = frame.current?.clientHeight;
    if (screens && height && !isElsewhere) {
      event.preventDefault();
      onScroll(screens * height);
    }
  });

  useLayoutEffect(() => {
    // A click into the frame would take the app's keyboard shortcuts with it.
    const keepFocus = () =>
      setTimeout(() => {
        if (document.activeElement === frame.current && !tabbed) {
          frame.current?.blur();
          window.focus();
        }
      });
    let tabbed = false;
    const onKey = (event: KeyboardEvent) => {
      tabbed = event.key === 'Tab';
      scrollByKey(event);
    };
    const stop = new AbortController();
    const { signal } = stop;
    window.addEventListener('message', event => receive(event), { signal });
    window.addEventListener('keydown', onKey, { signal });
    window.addEventListener('keyup', () => (tabbed = false), { signal });
    window.addEventListener('blur', keepFocus, { signal });
    return () => stop.abort();
  }, []);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={viewerHtml()}
      style={FILL}
    />
  );
}
