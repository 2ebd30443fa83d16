import { actionsFor, DECISION_OF } from '../../src/domain/actions';
import type { Entity } from '../../src/domain/entities';
import type { Op } from '../../src/domain/outboxItem';
import type { Intent, Workspace } from '../../src/usecases/Workspace';

export interface Dice {
  below(limit: number): number;
  pick<T>(items: readonly T[]): T | undefined;
}

type Choice = (
  workspace: Workspace,
  dice: Dice,
  /** Unique in the run: an id, or a value by which the action is known again. */
  mark: string,
) => Intent | undefined | Promise<Intent | undefined>;

const intent = (
  entity: Entity,
  op: Op,
  id: string | undefined,
  fields: object = {},
): Intent | undefined =>
  id ? { entity, op, payload: { id, ...fields } } : undefined;

const waiting = ({ records }: Workspace, dice: Dice) =>
  dice.pick(records.all('document').filter(({ status }) => status !== 'done'));

const ownFolder = ({ records }: Workspace, dice: Dice) =>
  dice.pick(records.all('folder').filter(({ system }) => system === 'none'));

const anyFolder = ({ records }: Workspace, dice: Dice) =>
  dice.pick(records.all('folder').filter(({ system }) => system !== 'archive'));

const decide: Choice = (workspace, dice, mark) => {
  const document = waiting(workspace, dice);
  const action =
    document && dice.pick(actionsFor(document.purpose, workspace.me().role));
  return action && action !== 'resolution' && action !== 'sign'
    ? intent('decision', 'create', mark, {
        documentId: document.id,
        kind: DECISION_OF[action],
        comment: mark,
      })
    : undefined;
};

const dictate: Choice = async (workspace, dice, mark) => {
  const document = waiting(workspace, dice);
  return document && workspace.me().role === 'manager'
    ? intent('resolution', 'create', mark, {
        documentId: document.id,
        executorIds: workspace.records.all('contact').map(({ id }) => id),
        audioKey: await workspace.files.saveMedia(
          Buffer.from(mark),
          'audio/aac',
        ),
      })
    : undefined;
};

const annotate: Choice = (workspace, dice, mark) => {
  const documentId = waiting(workspace, dice)?.id;
  return intent('annotation', 'create', documentId && mark, {
    documentId,
    page: 1,
    type: 'ink',
    geometry: {},
  });
};

const rename: Choice = (workspace, dice, name) =>
  intent('folder', 'update', anyFolder(workspace, dice)?.id, { name });

/** What users do, each as often as it is listed. */
export const DEEDS: readonly Choice[] = [
  decide,
  decide,
  decide,
  dictate,
  annotate,
  annotate,
  rename,
  rename,
  (workspace, dice, icon) =>
    intent('folder', 'update', anyFolder(workspace, dice)?.id, { icon }),
  (_workspace, _dice, mark) =>
    intent('folder', 'create', mark, {
      name: mark,
      icon: 'folder',
      colour: '#123456',
      position: 1,
    }),
  (workspace, dice) =>
    intent('folder', 'delete', ownFolder(workspace, dice)?.id),
  ({ records }, dice) =>
    intent('annotation', 'delete', dice.pick(records.all('annotation'))?.id),
  ({ records }, dice, text) =>
    intent('annotation', 'update', dice.pick(records.all('annotation'))?.id, {
      text,
    }),
  ({ records }, dice, comment) =>
    intent('assignment', 'update', dice.pick(records.all('assignment'))?.id, {
      comment,
    }),
  (workspace, dice) =>
    intent('document', 'update', waiting(workspace, dice)?.id, {
      folderId: anyFolder(workspace, dice)?.id,
    }),
  (workspace, dice, note) =>
    intent(
      'document',
      'update',
      waiting(workspace, dice)?.id,
      workspace.me().role === 'manager'
        ? { status: 'opened' }
        : { forwardedByAssistant: true, note },
    ),
];
