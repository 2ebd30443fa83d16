import { INK_MEDIA_TYPE, sheetToBytes } from '../../domain/ink/sheet';
import type { Stroke } from '../../domain/ink/stroke';
import type { Instruction } from '../../domain/records/resolution';
import {
  wordsOf,
  type ResolutionForm,
  type StoredInk,
} from '../../domain/resolutions/form';
import type { Workspace } from '../Workspace';
import { draftFor } from './drafts';
import { issueResolution } from './issueResolution';
import type { OpenForm } from './openForm';

/** Draws the strokes as a PNG. */
export type PictureOf = (strokes: readonly Stroke[]) => Promise<Uint8Array>;

async function storeInk(
  { files }: Workspace,
  { strokes, draftInk }: ResolutionForm,
  pictureOf: PictureOf,
): Promise<StoredInk> {
  if (draftInk || strokes.length === 0) {
    return draftInk ?? { inkKey: null, inkImageKey: null };
  }
  // The vectors are the handwriting. A picture that cannot be taken does not hold the resolution up.
  const picture = await pictureOf(strokes).catch(() => undefined);
  return {
    inkKey: await files.saveMedia(sheetToBytes(strokes), INK_MEDIA_TYPE),
    inkImageKey: picture ? await files.saveMedia(picture, 'image/png') : null,
  };
}

async function instructionOf(
  workspace: Workspace,
  form: ResolutionForm,
  pictureOf: PictureOf,
): Promise<Instruction> {
  const clip = form.retake ?? form.clip;
  return {
    ...wordsOf(form),
    ...(await storeInk(workspace, form, pictureOf)),
    audioKey: clip?.audioKey ?? null,
    audioInfo: clip?.audioInfo ?? null,
  };
}

/** The manager's Save. Resolves to the ids of the held items, for Undo. */
export async function issueForm(
  workspace: Workspace,
  open: OpenForm,
  pictureOf: PictureOf,
  untitled: string,
): Promise<string[]> {
  const form = open.form.current();
  const { id, documentId, draftId } = form;
  const instruction = await instructionOf(workspace, form, pictureOf);
  return issueResolution(workspace, {
    ...instruction,
    id,
    documentId,
    draftId,
    untitled,
  });
}

/** The assistant's Save: it submits a draft to the manager, or submits a changed one again. */
export async function submitForm(
  workspace: Workspace,
  open: OpenForm,
  pictureOf: PictureOf,
): Promise<void> {
  const form = open.form.current();
  const { id, documentId, draftId } = form;
  const instruction = await instructionOf(workspace, form, pictureOf);
  // A document has one draft, though this form may be older than it.
  const draft =
    (draftId && workspace.records.get('resolutionDraft', draftId)) ||
    draftFor(workspace.records, documentId, 'assistant');
  await workspace.outbox.submit([
    {
      entity: 'resolutionDraft',
      op: draft ? 'update' : 'create',
      payload: draft
        ? { ...instruction, id: draft.id, status: 'submitted' }
        : { ...instruction, id, documentId },
    },
  ]);
  await open.startOver();
}
