import { decodeStrokes, encodeStrokes } from '../../domain/ink/codec';
import type { ResolutionForm } from '../../domain/resolutions/form';
import { readValue, writeValue } from '../../repositories/storedValue';
import { createSignal } from '../../services/createSignal';
import { createTurns } from '../../services/inTurn';
import type { Workspace } from '../Workspace';

/** All of a device's autosaves lie under one key, since the store cannot list its keys. */
const KEY = 'resolutionForms';
const ABANDONED_MS = 30 * 24 * 60 * 60 * 1000;

type Autosave = Omit<ResolutionForm, 'strokes'> & { ink: string; at: number };
type Autosaves = Record<string, Autosave>;

const NO_INK = encodeStrokes([]);
const encoded = new WeakMap<ResolutionForm['strokes'], string>();

function inkOf(strokes: ResolutionForm['strokes']): string {
  const ink = encoded.get(strokes) ?? encodeStrokes(strokes);
  encoded.set(strokes, ink);
  return ink;
}

const openShelf = ({ local }: Workspace) => ({
  all: createSignal(readValue<Autosaves>(local, KEY) ?? {}),
  inTurn: createTurns(),
});
const shelves = new WeakMap<Workspace, ReturnType<typeof openShelf>>();

function shelfOf(workspace: Workspace) {
  const shelf = shelves.get(workspace) ?? openShelf(workspace);
  shelves.set(workspace, shelf);
  return shelf;
}

/** The autosaves as they were last stored. */
export const autosavesOf = (workspace: Workspace) => shelfOf(workspace).all;

export const autosaveName = (documentId: string, draftId = '') =>
  `${documentId}/${draftId}`;

const readAll = (workspace: Workspace) => autosavesOf(workspace).current();

/** An autosave outlives its Save, so that Undo brings it back. It is spent while its resolution exists. */
export const isSpent = ({ records }: Workspace, { id }: { id: string }) =>
  !!records.get('resolution', id);

export function readAutosave(
  workspace: Workspace,
  name: string,
): ResolutionForm | undefined {
  const saved = readAll(workspace)[name];
  return saved && !isSpent(workspace, saved)
    ? { ...saved, strokes: decodeStrokes(saved.ink) }
    : undefined;
}

/** What was begun on a document and not saved, the latest first. It outlasts the draft that it started from. */
export const unfinishedOn = (workspace: Workspace, documentId: string) =>
  Object.entries(readAll(workspace))
    .filter(
      ([, one]) => one.documentId === documentId && !isSpent(workspace, one),
    )
    .map(([name, one]) => ({
      ...one,
      draftId: name.slice(autosaveName(documentId).length) || undefined,
      hasInk: !!one.draftInk || one.ink !== NO_INK,
    }))
    .sort((a, b) => b.at - a.at);

function isOver(workspace: Workspace, saved: Autosave): boolean {
  if (isSpent(workspace, saved)) {
    return workspace.sync.summary.current().pending === 0;
  }
  const document = workspace.records.get('document', saved.documentId);
  return (
    (!document || document.status === 'done') &&
    workspace.now().getTime() - saved.at > ABANDONED_MS
  );
}

const recordingsOf = (all: Autosaves) =>
  Object.values(all).flatMap(({ clip, retake }) =>
    [clip, retake].flatMap(one => one?.audioKey ?? []),
  );

async function write(
  workspace: Workspace,
  name: string,
  form: ResolutionForm | undefined,
): Promise<void> {
  const before = readAll(workspace);
  const after = Object.fromEntries(
    Object.entries(before).filter(
      ([other, saved]) => other !== name && !isOver(workspace, saved),
    ),
  );
  if (form) {
    const { strokes, ...rest } = form;
    after[name] = {
      ...rest,
      ink: inkOf(strokes),
      at: workspace.now().getTime(),
    };
  }
  await writeValue(workspace.local, KEY, after);
  autosavesOf(workspace).set(after);

  const kept = recordingsOf(after);
  for (const audioKey of recordingsOf(before)) {
    if (!kept.includes(audioKey)) {
      await workspace.files.releaseMedia(audioKey);
    }
  }
}

/** Stores or removes one autosave, clears those that are over, and lets go of recordings that none names. */
export const writeAutosave: typeof write = (workspace, name, form) =>
  shelfOf(workspace).inTurn(() => write(workspace, name, form));
