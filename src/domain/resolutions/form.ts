import { fitsIn } from '../characters';
import type { Stroke } from '../ink/stroke';
import { pointsOf, sameInstruction, summarise } from '../instruction';
import { LIMITS } from '../limits';
import {
  instructionSchema,
  type Instruction,
  type Point,
} from '../records/resolution';
import { EMPTY_POINT } from '../templates/applyTemplate';
import type { PlayableClip } from '../voice/clip';

export type StoredInk = Pick<Instruction, 'inkKey' | 'inkImageKey'>;

/** A resolution as it stands in the editor. */
export interface ResolutionForm {
  /** The id that it will be saved under. */
  id: string;
  documentId: string;
  /** The assistant's draft that it started from. */
  draftId?: string;
  /** What that draft said at the time. */
  drafted?: Instruction;
  /** The template that the editor was last opened with. */
  templateId?: string;
  /** The templates in its text, whose executor and date follow the fields. */
  usedIds?: readonly string[];
  points: readonly Point[];
  strokes: readonly Stroke[];
  /** The draft's handwriting, for as long as it is left as it was. */
  draftInk: StoredInk | null;
  clip: PlayableClip | null;
  /** A second recording, which takes the place of `clip` once it is kept. */
  retake: PlayableClip | null;
}

export const clipOf = ({
  audioKey,
  audioInfo,
}: Pick<Instruction, 'audioKey' | 'audioInfo'>): PlayableClip | null =>
  audioKey ? { audioKey, audioInfo } : null;

export const startForm = (
  id: string,
  documentId: string,
  draft?: Instruction & { id: string },
): ResolutionForm => ({
  id,
  documentId,
  draftId: draft?.id,
  drafted: draft && instructionSchema.parse(draft),
  points: draft ? pointsOf(draft) : [EMPTY_POINT],
  strokes: [],
  draftInk: draft?.inkKey
    ? { inkKey: draft.inkKey, inkImageKey: draft.inkImageKey }
    : null,
  clip: draft ? clipOf(draft) : null,
  retake: null,
});

/** Whether the draft has been rewritten since the form was started from it. */
export const isBehind = ({ drafted }: ResolutionForm, draft: Instruction) =>
  !!drafted && !sameInstruction(drafted, draft);

const hasInkOrVoice = (form: ResolutionForm) =>
  form.strokes.length > 0 || !!(form.draftInk ?? form.clip ?? form.retake);

const isFilled = ({ text, executorIds, dueAt }: Point) =>
  text.trim() !== '' || executorIds.length > 0 || dueAt !== null;

export const isBlank = (form: ResolutionForm): boolean =>
  !hasInkOrVoice(form) && !form.points.some(isFilled);

/** The form's words as they are stored. A point left wholly empty is dropped. */
export function wordsOf({ points }: Pick<ResolutionForm, 'points'>) {
  const filled = points
    .filter(isFilled)
    .map(point => ({ ...point, text: point.text.trim() }));
  return summarise(filled.length ? filled : [EMPTY_POINT]);
}

export interface FormFault {
  kind: 'empty' | 'tooLong' | 'pointEmpty';
  /** The point to show it at. */
  index: number;
}

export function faultOf(form: ResolutionForm): FormFault | undefined {
  const { text } = wordsOf(form);
  if (!fitsIn(text, LIMITS.text)) {
    const lengths = form.points.map(point => point.text.length);
    return { kind: 'tooLong', index: lengths.indexOf(Math.max(...lengths)) };
  }
  if (hasInkOrVoice(form)) {
    return undefined;
  }
  if (text === '') {
    return { kind: 'empty', index: 0 };
  }
  // Its executors would get an assignment that says nothing.
  const index = form.points.findIndex(
    point => isFilled(point) && point.text.trim() === '',
  );
  return index < 0 ? undefined : { kind: 'pointEmpty', index };
}
