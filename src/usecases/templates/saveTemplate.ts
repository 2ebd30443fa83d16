import { changedFields } from '../../domain/changedFields';
import {
  fieldsOf,
  type TemplateForm,
} from '../../domain/templates/templateForm';
import type { Workspace } from '../Workspace';
import { addTemplates } from './addTemplates';
import { editTemplate } from './editTemplate';

/** Sends only what changed since the form opened. A template deleted meanwhile is saved as a new one. */
export const saveTemplate = (
  workspace: Workspace,
  id: string | undefined,
  opened: TemplateForm,
  form: TemplateForm,
) =>
  id && workspace.records.get('template', id)
    ? editTemplate(
        workspace,
        id,
        changedFields(fieldsOf(opened), fieldsOf(form)),
      )
    : addTemplates(workspace, [fieldsOf(form)]);
