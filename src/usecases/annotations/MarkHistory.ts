import { Refusal } from '../../domain/refusal';
import { createSignal } from '../../services/createSignal';
import { createTurns } from '../../services/inTurn';
import type { Workspace } from '../Workspace';
import type { MarkEdit } from './markEdits';

/** The edits made to one document's marks while it is open, saved in order and undone in reverse. */
export class MarkHistory {
  readonly canUndo = createSignal(false);
  private edits: MarkEdit[] = [];
  private readonly inTurn = createTurns();

  constructor(private readonly workspace: Workspace) {}

  /** `save` is given the edit before it. */
  record(save: (last?: MarkEdit) => Promise<MarkEdit>): Promise<MarkEdit> {
    return this.inTurn(async () => {
      const edit = await save(this.edits[this.edits.length - 1]);
      this.keep([...this.edits, edit]);
      return edit;
    });
  }

  /** Resolves to whether the last edit could still be taken back. */
  undo(): Promise<boolean> {
    return this.inTurn(async () => {
      const edit = this.edits[this.edits.length - 1];
      const undone = edit !== undefined && (await this.takeBack(edit));
      this.keep(this.edits.slice(0, -1));
      return undone;
    });
  }

  private async takeBack({ markId, itemIds, reverse }: MarkEdit) {
    const { outbox } = this.workspace;
    if (await outbox.undo(itemIds)) {
      return true;
    }
    if (!reverse) {
      return false;
    }
    try {
      await outbox.submit([reverse]);
    } catch (error) {
      // Someone else has deleted the mark, or the document is gone.
      if (error instanceof Refusal) {
        return false;
      }
      throw error;
    }
    this.rename(markId, reverse.payload.id);
    return true;
  }

  /** A restored mark has a new id, which its earlier edits must follow. */
  private rename(from: string, id: string) {
    this.edits = this.edits.map(edit =>
      edit.markId === from && from !== id && edit.reverse
        ? {
            markId: id,
            itemIds: [],
            reverse: {
              ...edit.reverse,
              payload: { ...edit.reverse.payload, id },
            },
          }
        : edit,
    );
  }

  private keep(edits: MarkEdit[]) {
    this.edits = edits;
    this.canUndo.set(edits.length > 0);
  }
}
