import { useEffect, useImperativeHandle, useRef } from 'react';
import {
  type Photo,
  PHOTO_LONGEST_SIDE,
  PHOTO_QUALITY,
  PHOTO_TYPE,
} from '../../services/photo';
import { redraw } from '../../services/redraw.web';
import type { CameraState, ViewfinderProps } from './viewfinderProps';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

const STATE_OF_ERROR: Record<string, CameraState> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

async function snap(video: HTMLVideoElement): Promise<Photo> {
  const { blob, ...size } = await redraw(video, PHOTO_LONGEST_SIDE, {
    type: PHOTO_TYPE,
    quality: PHOTO_QUALITY,
  });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), ...size };
}

/** The camera's live picture, which fills its parent. */
export function Viewfinder({ ref, onState }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ take: () => snap(video.current!) }), []);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 1920 } },
    });
    opening.then(
      stream => video.current && (video.current.srcObject = stream),
      ({ name }: Error) => onState(STATE_OF_ERROR[name] ?? 'failed'),
    );
    return () => {
      void opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, [onState]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={FILL}
      onPlaying={() => onState('ready')}
    />
  );
}
