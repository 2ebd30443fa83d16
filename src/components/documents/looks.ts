import type { QuickAction } from '../../domain/buttons';
import type { RunResult } from '../../domain/run';
import type { ColourName } from '../../theme';
import type { IconName } from '../ui';

/** Past this text scale a phone's button has room for its icon or its word, and not for both. */
export const LARGE_TEXT = 1.3;

export const ACTION_ICONS: Record<QuickAction, IconName> = {
  acknowledge: 'eye-check-outline',
  resolution: 'pencil-outline',
  approve: 'check-circle',
  reject: 'close-circle-outline',
  endorse: 'stamper',
  sign: 'draw-pen',
  forward: 'share',
};

export const RESULT_LOOKS: Record<
  RunResult,
  { icon: IconName; tone: ColourName }
> = {
  acknowledged: { icon: ACTION_ICONS.acknowledge, tone: 'familiarise' },
  resolved: { icon: ACTION_ICONS.resolution, tone: 'review' },
  approved: { icon: ACTION_ICONS.approve, tone: 'approve' },
  rejected: { icon: ACTION_ICONS.reject, tone: 'danger' },
  endorsed: { icon: ACTION_ICONS.endorse, tone: 'approve' },
  signed: { icon: ACTION_ICONS.sign, tone: 'sign' },
  forwarded: { icon: ACTION_ICONS.forward, tone: 'secondary' },
};
