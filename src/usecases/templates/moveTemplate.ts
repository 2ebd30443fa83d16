import type { Template } from '../../domain/records/template';
import type { Workspace } from '../Workspace';

/** Moves one of the ordered templates up or down, and renumbers only those whose place changes. */
export function moveTemplate(
  { outbox }: Workspace,
  ordered: readonly Template[],
  moved: Template,
  step: -1 | 1,
) {
  const order = ordered.filter(template => template !== moved);
  order.splice(Math.max(0, ordered.indexOf(moved) + step), 0, moved);
  return outbox.submit(
    order.flatMap(({ id, position }, index) =>
      position === index + 1
        ? []
        : {
            entity: 'template',
            op: 'update',
            payload: { id, position: index + 1 },
          },
    ),
  );
}
