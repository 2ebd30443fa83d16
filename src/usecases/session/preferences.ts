import { z } from 'zod';
import type { Preferences } from '../../services/DeviceServices';
import type { Session, SessionState } from './Session';

const schema = z.object({
  look: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'ru']).catch('system'),
  unsent: z.coerce.number().catch(0),
});

export const readPreferences = (preferences: Preferences) =>
  schema.parse({
    look: preferences.get('look'),
    language: preferences.get('language'),
    unsent: preferences.get('unsent'),
  });

export function choose<Name extends 'look' | 'language' | 'server'>(
  { device, state }: Session,
  name: Name,
  value: SessionState[Name],
) {
  device.preferences.set(name, value);
  state.setState({ [name]: value });
}

/** The count is kept unencrypted, since the PIN prompt must show it before the outbox can be read. */
export function rememberUnsent({ device, state }: Session, unsent: number) {
  if (unsent !== state.getState().unsent) {
    device.preferences.set('unsent', String(unsent));
    state.setState({ unsent });
  }
}
