import { templateSchema } from '../records/template';
import { editsOf, merge } from './edits';
import {
  find,
  parse,
  provenance,
  remove,
  revised,
  stored,
  type Rules,
} from './rule';

const FIELDS = [
  'kind',
  'name',
  'body',
  'executorIds',
  'deadline',
  'morePoints',
  'pinned',
  'position',
] as const;

export const templateRules: Rules = {
  create: request =>
    stored(
      'template',
      parse(templateSchema, {
        ...request.payload,
        ...provenance(request),
        ownerId: request.actor.id,
      }),
    ),

  update(request) {
    const template = find(request, 'template', request.id);
    return revised(
      'template',
      template,
      merge(template, editsOf(request, templateSchema, FIELDS), request.at),
    );
  },

  delete: request => remove(request, 'template'),
};
