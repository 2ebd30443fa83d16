import { v4 as newId } from 'uuid';
import {
  isBlank,
  startForm,
  type ResolutionForm,
} from '../../domain/resolutions/form';
import { createSignal } from '../../services/createSignal';
import { coalesce } from '../../sync/coalesce';
import type { Workspace } from '../Workspace';
import {
  autosaveName,
  isSpent,
  readAutosave,
  unfinishedOn,
  writeAutosave,
} from './autosaves';
import { draftFor } from './drafts';

export type AutosaveStatus = 'none' | 'saved' | 'failed';

/** A form being worked on. Each change goes to the device's own store at once, and to no other device. */
export class OpenForm {
  readonly form;
  readonly status;
  /** Whether it holds any work of the user's own. */
  touched: boolean;
  private readonly store = coalesce(async () => {
    const form = this.form.current();
    const worthKeeping = this.touched && !isBlank(form);
    try {
      await writeAutosave(
        this.workspace,
        this.name,
        worthKeeping ? form : undefined,
      );
      this.status.set(worthKeeping ? 'saved' : 'none');
    } catch {
      this.status.set('failed');
    }
  });

  constructor(
    private readonly workspace: Workspace,
    private readonly name: string,
    private readonly fresh: () => ResolutionForm,
  ) {
    const saved = readAutosave(workspace, name);
    this.touched = !!saved;
    this.form = createSignal(saved ?? fresh());
    this.status = createSignal<AutosaveStatus>(saved ? 'saved' : 'none');
  }

  /** Resolves once the change is durable, or has been reported as failed. */
  change = (changes: Partial<ResolutionForm>): Promise<void> => {
    this.touched = true;
    this.form.set({ ...this.form.current(), ...changes });
    return this.store();
  };

  /** Throws the work away, and goes back to a blank form or to the assistant's draft. */
  startOver = (): Promise<void> => {
    this.touched = false;
    this.form.set(this.fresh());
    return this.store();
  };
}

const opened = new WeakMap<Workspace, Map<string, OpenForm>>();

/** The form for a document, or for a draft on it. Dictation and the editor get the same one. */
export function openForm(
  workspace: Workspace,
  documentId: string,
  draftId?: string,
): OpenForm {
  const forms = opened.get(workspace) ?? new Map<string, OpenForm>();
  opened.set(workspace, forms);
  const name = autosaveName(documentId, draftId);
  const known = forms.get(name);
  // An untouched copy of a draft may have fallen behind the assistant's edits.
  if (
    known &&
    (known.touched || !draftId) &&
    !isSpent(workspace, known.form.current())
  ) {
    return known;
  }
  const open = new OpenForm(workspace, name, () =>
    startForm(
      newId(),
      documentId,
      draftId ? workspace.records.get('resolutionDraft', draftId) : undefined,
    ),
  );
  forms.set(name, open);
  return open;
}

/** As `openForm`, but an assistant who names no draft goes on with their unfinished work, or else with their draft. */
export function resumeForm(
  workspace: Workspace,
  documentId: string,
  draftId?: string,
): OpenForm {
  if (draftId || workspace.me().role !== 'assistant') {
    return openForm(workspace, documentId, draftId);
  }
  const [unfinished] = unfinishedOn(workspace, documentId);
  const draft = draftFor(workspace.records, documentId, 'assistant');
  return openForm(
    workspace,
    documentId,
    unfinished ? unfinished.draftId : draft?.id,
  );
}
