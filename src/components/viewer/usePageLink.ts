import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Doc } from '../../domain/records/document';
import type { ShownFile } from '../../domain/viewerMessages';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useLook } from '../../theme';
import type { PageFrameHandle } from './pageFrameProps';
import { PageLink, type Report } from './PageLink';
import { readForPage } from './readForPage';
import { useDocumentFile } from './useDocumentFile';

/** A file that ends the page's process this often is not opened again unasked. */
const MOST_CRASHES = 2;
/** Phones also end the page while the app is away. Ends further apart than this do not add up. */
const CRASH_MEMORY_MS = 30_000;

interface Restart {
  id: string;
  crashes: number;
  at: number;
  /** Where the reader was. */
  page?: number;
}

export const useReport = <K extends keyof Report>(
  link: PageLink,
  id: string,
  part: K,
) => useStore(link.state, ({ reports }) => reports[id]?.[part]);

/** Keeps the PDF page showing `document`, with `next` opened behind it. */
export function usePageLink(document: Doc, next?: Doc, page?: number) {
  const workspace = useWorkspace();
  const { colours, scheme } = useLook();
  const frame = useRef<PageFrameHandle>(null);
  const [shown] = useState(() => new Map<string, Doc>());
  const [link] = useState(
    () =>
      new PageLink(
        text => frame.current?.post(text),
        source => readForPage(workspace, shown, source),
      ),
  );
  const start = useStore(link.state, state => state.start);
  const [frameKey, setFrameKey] = useState(0);
  const [restarted, setRestarted] = useState<Restart>();
  if (restarted && restarted.id !== document.id) {
    setRestarted(undefined);
  }
  const crashCount = restarted?.crashes ?? 0;
  const crashed = crashCount >= MOST_CRASHES;
  const file = useDocumentFile(document);
  const nextFile = useDocumentFile(next);

  const backdrop = scheme === 'dark' ? colours.field : colours.line;
  useLayoutEffect(() => {
    link.send({ type: 'look', backdrop, accent: colours.ink });
  }, [link, start, backdrop, colours.ink]);

  const show = useEffectEvent(() => {
    const offer = (one?: Doc, size?: number): ShownFile | null => {
      if (!one || size === undefined || crashed) {
        return null;
      }
      shown.set(one.id, one);
      return { id: one.id, size, title: one.title };
    };
    link.send({
      type: 'show',
      current: offer(document, file.size),
      // It may be the next file that memory ran out on.
      next: crashCount > 0 ? null : offer(next, nextFile.size),
      page: restarted?.page ?? page,
    });
  });
  useLayoutEffect(
    () => show(),
    [start, crashed, document.id, file.size, next?.id, nextFile.size],
  );

  const restart = (crashes: number) => {
    const { id } = document;
    const { position } = link.state.getState().reports[id] ?? {};
    const at = workspace.now().getTime();
    link.reset();
    setRestarted({ id, crashes, at, page: position?.page ?? restarted?.page });
    setFrameKey(key => key + 1);
  };
  const onGone = () => {
    const since = workspace.now().getTime() - (restarted?.at ?? 0);
    restart(since < CRASH_MEMORY_MS ? crashCount + 1 : 1);
  };
  return {
    link,
    frame,
    frameKey,
    backdrop,
    file,
    crashed,
    reopen: () => restart(0),
    onGone,
  };
}
