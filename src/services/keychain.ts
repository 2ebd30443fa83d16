import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from './DeviceServices';
import { createTurns } from './inTurn';

const PREFIX = 'execdocs.secret.';

/**
 * iOS replaces an item by deleting it and then adding it, so a kill could lose both values. There a
 * secret alternates between two items, and the user name says which is the newer. Android is the
 * reverse: it replaces an item in one step, but a kill while it deletes one leaves it unreadable.
 */
const VERSION_STEP = Platform.OS === 'ios' ? 1 : 0;

const slotOf = (name: string, version: number) =>
  `${PREFIX}${name}.${version % 2}`;

async function versionsOf(name: string) {
  const found = [];
  for (const slot of [0, 1]) {
    const item = await getGenericPassword({ service: slotOf(name, slot) });
    if (item) {
      found.push({ version: Number(item.username), value: item.password });
    }
  }
  return found.sort((a, b) => a.version - b.version);
}

const inTurn = createTurns();

export const keychain: Keychain = {
  read: name => inTurn(async () => (await versionsOf(name)).pop()?.value),

  write: (name, value) =>
    inTurn(async () => {
      const last = (await versionsOf(name)).pop()?.version ?? 0;
      const next = last + VERSION_STEP;
      const saved = await setGenericPassword(String(next), value, {
        service: slotOf(name, next),
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain refused the item');
      }
      await resetGenericPassword({ service: slotOf(name, next + 1) });
    }),

  remove: name =>
    inTurn(async () => {
      // The older goes first, so that a kill cannot bring it back. An unreadable item goes too.
      const versions = await versionsOf(name).catch(() => []);
      const last = versions.pop()?.version ?? 0;
      await resetGenericPassword({ service: slotOf(name, last + 1) });
      await resetGenericPassword({ service: slotOf(name, last) });
    }),

  clear: () =>
    inTurn(async () => {
      const services = await getAllGenericPasswordServices({
        skipUIAuth: true,
      });
      for (const service of services.filter(s => s.startsWith(PREFIX))) {
        await resetGenericPassword({ service });
      }
    }),
};
