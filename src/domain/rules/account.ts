import { DEFAULT_PREFERENCES } from '../desk';
import { userSchema } from '../records/people';
import { settingsSchema } from '../records/settings';
import { Refusal } from '../refusal';
import { editsOf, merge } from './edits';
import {
  find,
  onlyAs,
  revised,
  stored,
  type Applied,
  type Request,
  type Rules,
} from './rule';

export const userRules: Rules = {
  update(request) {
    const user = find(request, 'user', request.id);
    onlyAs('manager', request, 'choose which documents they receive');
    if (user.id !== request.actor.id) {
      throw new Refusal('forbidden', 'You may change only your own account');
    }
    return revised(
      'user',
      user,
      merge(
        user,
        editsOf(request, userSchema, ['receiveOnlyForwarded']),
        request.at,
      ),
    );
  },
};

const SETTINGS_FIELDS = settingsSchema
  .omit({ id: true, userId: true, updatedAt: true, stamps: true })
  .keyof().options;
const NEVER = new Date(0).toISOString();

/** Every user has settings from the start, so a create is an edit of the defaults. */
function saveSettings(request: Request): Applied {
  const { records, actor, id, at } = request;
  if (id !== actor.id) {
    throw new Refusal('forbidden', 'You may change only your own settings');
  }
  const payload = {
    ...request.payload,
    userId: undefined,
    createdAt: undefined,
  };
  const settings = records.get('settings', id) ?? {
    ...DEFAULT_PREFERENCES,
    id,
    userId: id,
    updatedAt: NEVER,
  };
  return stored(
    'settings',
    merge(
      settings,
      editsOf({ ...request, payload }, settingsSchema, SETTINGS_FIELDS),
      at,
    ),
  );
}

export const settingsRules: Rules = {
  create: saveSettings,
  update: saveSettings,
};
