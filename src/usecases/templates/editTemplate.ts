import type { TemplateFields } from '../../domain/templates/starterTemplates';
import type { Workspace } from '../Workspace';

export const editTemplate = (
  { outbox }: Workspace,
  id: string,
  changed: Partial<TemplateFields>,
) =>
  outbox.submit([
    { entity: 'template', op: 'update', payload: { ...changed, id } },
  ]);
