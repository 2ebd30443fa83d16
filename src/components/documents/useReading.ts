import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Routes } from '../../config/routes';
import { useGo } from '../../hooks/useGo';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTaps } from '../../store/tapGuard';
import { followRun, type Run } from '../../usecases/documents/followRun';
import { useWide } from '../ui';

/** What the resolution editor starts from. */
export type EditorStart = Omit<Routes['ResolutionEditor'], 'documentId'>;

export interface Reading extends Run {
  /** Present while the editor stands beside the document. */
  editor?: EditorStart;
  /** The user is done here. A screen that is covered leaves once it is in front again. */
  left?: boolean;
}

/** Keeps what is being read, and follows it as the user acts. */
export function useReading(initial?: () => Reading) {
  const workspace = useWorkspace();
  const go = useGo();
  const wide = useWide();
  const focused = useIsFocused();
  const [reading, setReading] = useState<Reading | undefined>(initial);
  const change = (next: Partial<Reading>) =>
    setReading(before => before && { ids: before.ids, ...next });

  const show = (at?: string) => {
    holdTaps();
    change({ at });
  };
  const leave = () => {
    holdTaps();
    change({ at: reading?.at, left: true });
  };

  const current = useEffectEvent(() => reading ?? { ids: [] });
  const follow = useEffectEvent(show);
  const finish = useEffectEvent(leave);
  useEffect(
    () =>
      followRun(workspace, {
        current: () => current(),
        show: id => follow(id),
        leave: () => finish(),
      }),
    [workspace, reading?.ids],
  );

  return {
    reading,
    hasLeft: Boolean(reading?.left) && focused,
    start: setReading,
    show,
    leave,
    /** Opens the editor beside the document where there is room, and on a screen of its own elsewhere. */
    edit(editor: EditorStart = {}) {
      const documentId = reading?.at;
      if (wide) {
        change({ at: documentId, editor });
      } else if (documentId) {
        go.navigate('ResolutionEditor', { documentId, ...editor });
      }
    },
    closeEditor: () =>
      setReading(before => before && { ...before, editor: undefined }),
  };
}

export type ReadingControl = ReturnType<typeof useReading>;
