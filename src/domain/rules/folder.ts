import { inboxIdOf } from '../desk';
import { folderSchema } from '../records/folder';
import { Refusal } from '../refusal';
import { derive, editsOf, merge } from './edits';
import {
  find,
  parse,
  provenance,
  put,
  remove,
  revised,
  stored,
  type Rules,
} from './rule';

const LOOK = ['icon', 'colour', 'position', 'sortField', 'sortDir'] as const;

export const folderRules: Rules = {
  create(request) {
    const folder = parse(folderSchema, {
      system: 'none',
      sortField: 'receivedAt',
      sortDir: 'desc',
      ...request.payload,
      ...provenance(request),
      ownerManagerId: request.desk,
    });
    if (folder.system !== 'none') {
      throw new Refusal('forbidden', 'There is only one Inbox and one Archive');
    }
    return stored('folder', folder);
  },

  update(request) {
    const folder = find(request, 'folder', request.id);
    const edits = editsOf(
      request,
      folderSchema,
      folder.system === 'archive' ? LOOK : [...LOOK, 'name', 'intake'],
    );
    return revised('folder', folder, merge(folder, edits, request.at));
  },

  delete: request =>
    remove(request, 'folder', folder => {
      if (folder.system !== 'none') {
        throw new Refusal('forbidden', 'Inbox and Archive cannot be deleted');
      }
      const folderId = inboxIdOf(request.desk);
      return request.records
        .children('document', folder.id)
        .map(document =>
          put('document', derive(document, { folderId }, request.at)),
        );
    }),
};
