import type { Routes } from '../../config/routes';
import { pointsOf } from '../../domain/instruction';
import {
  formFromPoints,
  formOf,
  type TemplateForm,
} from '../../domain/templates/templateForm';
import type { Workspace } from '../Workspace';

/** What the template editor opens with: a template, a resolution or assignment to make one from, or nothing. */
export function startTemplateForm(
  { records }: Workspace,
  { templateId, kind = 'resolution', from }: Routes['TemplateEditor'],
): TemplateForm {
  const template = templateId && records.get('template', templateId);
  const source = from && records.get(from.entity, from.id);
  if (from && source) {
    const title = 'title' in source ? source.title : '';
    const points = pointsOf({
      ...source,
      text: source.text || source.transcript || title,
    });
    const document = source.documentId
      ? records.get('document', source.documentId)
      : undefined;
    return formFromPoints(
      from.entity,
      points,
      new Date(source.createdAt ?? source.updatedAt),
      document,
    );
  }
  return formOf(template || { kind, name: '', body: '' });
}
