import type { Clip } from '../../domain/voice/clip';
import { DictationControls } from './DictationControls';
import { useDictation } from './useDictation';

interface Props {
  autoStart?: boolean;
  /** Also called when the limit, a call, the background or an unmount ends the recording. */
  onClip(clip: Clip): unknown;
  onDiscard(): void;
}

export function VoiceRecorder({ autoStart, ...listener }: Props) {
  return <DictationControls dictation={useDictation(listener, autoStart)} />;
}
