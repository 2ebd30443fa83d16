import { useEffect, useRef, useState } from 'react';
import type { Clip } from '../../domain/voice/clip';
import { useWorkspace } from '../../hooks/useWorkspace';
import { freeSpot } from '../../usecases/annotations/freeSpot';
import { keepPhoto } from '../../usecases/annotations/keepPhoto';
import type { LooseMark } from '../../usecases/annotations/placeMark';
import { VoiceRecorder } from '../voice/VoiceRecorder';
import { CameraSheet } from './CameraSheet';
import { ToolPanel } from './ToolPanel';
import type { Marking } from './useMarking';

/**
 * Takes a photo or records a note, and saves it at once on the page in view. A recording is also
 * saved when the user leaves it, by which time the page may be gone: so a place is noted first.
 */
export function MediaTool({ marking }: { marking: Marking }) {
  const workspace = useWorkspace();
  const { link, documentId, mode } = marking;
  const [spotAtStart] = useState(() => link.locate(documentId));
  const isOpen = useRef(true);
  useEffect(
    () => () => {
      isOpen.current = false;
    },
    [],
  );

  const save = async (mark: LooseMark) => {
    const spot = await spotAtStart;
    if (!spot) {
      throw new Error('No page is in view');
    }
    const markId = await marking.place(
      freeSpot(workspace, documentId, spot, mark.figure),
      mark,
    );
    if (isOpen.current) {
      marking.select(markId);
    }
  };

  const saveClip = ({ audioKey: mediaKey, audioInfo }: Clip) => {
    const figure = { kind: 'audio', audioInfo } as const;
    const saving = save({ type: 'audio', mediaKey, figure });
    if (!isOpen.current) {
      // The recorder that would say so has gone.
      marking.showFailure(saving);
    }
    return saving;
  };

  return mode.tool === 'photo' ? (
    <CameraSheet
      onUse={photo => keepPhoto(workspace, photo).then(save)}
      onClose={() => marking.select()}
    />
  ) : (
    <ToolPanel>
      <VoiceRecorder
        autoStart
        onClip={saveClip}
        onDiscard={() => marking.select()}
      />
    </ToolPanel>
  );
}
