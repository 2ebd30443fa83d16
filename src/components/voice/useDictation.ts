import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';
import { microphone } from '../../services/audio/microphone';
import { openSystemSettings } from '../../services/systemSettings';
import {
  Dictation,
  type DictationListener,
} from '../../usecases/voice/Dictation';
import { useToast } from '../ui';

/** Says it in a toast, since the recorder's own notice may lie below the edge of the screen. */
function useRefusalNotice({ state }: Dictation) {
  const { t } = useTranslation();
  const toast = useToast();
  const refused = useSyncExternalStore(
    state.subscribe,
    () => state.current().note === 'denied',
  );
  const tell = useEffectEvent(() =>
    toast({
      message: t(
        `viewer.microphone.${openSystemSettings ? 'needed' : 'inBrowser'}`,
      ),
      action: openSystemSettings && {
        label: t('viewer.microphone.allow'),
        onPress: openSystemSettings,
      },
    }),
  );
  useEffect(() => (refused ? tell() : undefined), [refused]);
}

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
        onDiscard: () => latest.current.onDiscard?.(),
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

  useRefusalNotice(dictation);
  return dictation;
}
