import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';
import { microphone } from '../../services/audio/microphone';
import {
  Dictation,
  type DictationListener,
} from '../../usecases/voice/Dictation';

/** A recorder for one component. If the component goes while recording, the clip is still kept. */
export function useDictation(
  listener: DictationListener,
  autoStart = false,
): Dictation {
  const workspace = useWorkspace();
  const latest = useRef(listener);
  useLayoutEffect(() => {
    latest.current = listener;
  });

  const dictation = useMemo(
    () =>
      new Dictation(workspace, microphone, {
        onStart: () => latest.current.onStart?.(),
        onProgress:
          latest.current.onProgress &&
          (clip => latest.current.onProgress?.(clip)),
        onClip: clip => latest.current.onClip(clip),
      }),
    [workspace],
  );

  useEffect(() => {
    if (autoStart) {
      void dictation.start();
    }
    return () => {
      void dictation.stop();
    };
  }, [dictation, autoStart]);

  return dictation;
}
