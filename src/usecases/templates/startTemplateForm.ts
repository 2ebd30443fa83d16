import type { Routes } from '../../config/routes';
import { pointsOf } from '../../domain/instruction';
import type { Setting, Subject } from '../../domain/templates/applyTemplate';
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
  settingFor: (document?: Subject) => Setting,
): TemplateForm {
  const template = templateId && records.get('template', templateId);
  const source = from && records.get(from.entity, from.id);
  if (from && source) {
    const title = 'title' in source ? source.title : '';
    const points = pointsOf(source).map((point, nth) =>
      nth === 0 && !source.text
        ? { ...point, text: source.transcript || title }
        : point,
    );
    const document = source.documentId
      ? records.get('document', source.documentId)
      : undefined;
    return formFromPoints(from.entity, points, {
      ...settingFor(document),
      now: new Date(source.createdAt ?? source.updatedAt),
    });
  }
  return formOf(template || { kind, name: '', body: '' });
}
