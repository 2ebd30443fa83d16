import type { AnnotationType } from '../../domain/records/annotation';
import type { IconName } from '../ui';

export const TOOL_ICONS: Record<AnnotationType, IconName> = {
  highlight: 'marker',
  ink: 'draw',
  stamp: 'stamper',
  signatureImage: 'signature-freehand',
  photo: 'camera-outline',
  audio: 'microphone-outline',
};
