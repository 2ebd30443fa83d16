import type { Ref } from 'react';
import type { Photo } from '../../services/photo';

export interface ViewfinderHandle {
  take(): Promise<Photo>;
}

export type CameraState =
  'starting' | 'ready' | 'denied' | 'missing' | 'failed';

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onState(state: CameraState): void;
}
