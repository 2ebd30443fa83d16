import { v4 as newId } from 'uuid';
import type { TemplateFields } from '../../domain/templates/starterTemplates';
import type { Workspace } from '../Workspace';

/** Adds templates after those that the desk already has. */
export function addTemplates(
  { records, outbox }: Workspace,
  templates: readonly TemplateFields[],
) {
  const last = Math.max(
    0,
    ...records.all('template').map(template => template.position ?? 0),
  );
  return outbox.submit(
    templates.map((fields, index) => ({
      entity: 'template',
      op: 'create',
      payload: { ...fields, id: newId(), position: last + 1 + index },
    })),
  );
}
