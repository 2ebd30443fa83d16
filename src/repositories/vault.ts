import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { PIN_ATTEMPTS, deviceSchema } from '../domain/records/people';
import { KEY_BYTES, keyFromPin } from '../services/crypto/deriveKey';
import { createSealer } from '../services/crypto/sealer';
import { randomBytes } from '../services/crypto/webCrypto';
import type { Keychain } from '../services/DeviceServices';
import { createTurns } from '../services/inTurn';

const ITEM = 'vault';

const vaultSchema = deviceSchema
  .pick({ failedPinCount: true, faceUnlock: true })
  .extend({
    format: z.literal(1),
    /** Random, and never outside the keychain, so a copy of the files allows no guessing. */
    secret: z.string(),
    rounds: z.number(),
    wrappedKey: z.string(),
  });
type Stored = z.infer<typeof vaultSchema>;

export interface VaultStatus {
  attemptsLeft: number;
  faceUnlock: boolean;
}

const statusOf = (vault: Stored): VaultStatus => ({
  attemptsLeft: PIN_ATTEMPTS - vault.failedPinCount,
  faceUnlock: vault.faceUnlock,
});

/** Keeps the data key, wrapped by the PIN, with the count of wrong entries. */
export function createVault(keychain: Keychain, rounds: number) {
  const inTurn = createTurns();

  async function load() {
    const text = await keychain.read(ITEM);
    return text === undefined ? undefined : vaultSchema.parse(JSON.parse(text));
  }

  async function loadExisting() {
    const vault = await load();
    if (!vault) {
      throw new Error('No PIN is set');
    }
    return vault;
  }

  const save = (vault: Stored) => keychain.write(ITEM, JSON.stringify(vault));

  const update = (change: Partial<Stored>) =>
    inTurn(async () => save({ ...(await loadExisting()), ...change }));

  return {
    status: () =>
      inTurn(async () => {
        const vault = await load();
        return vault && statusOf(vault);
      }),

    setPin: (pin: string, dataKey: Uint8Array) =>
      inTurn(async () => {
        const secret = randomBytes(KEY_BYTES);
        const sealer = await createSealer(
          await keyFromPin(pin, secret, rounds),
        );
        await save({
          format: 1,
          secret: bytesToHex(secret),
          rounds,
          wrappedKey: bytesToHex(await sealer.seal(dataKey, ITEM)),
          failedPinCount: 0,
          faceUnlock: (await load())?.faceUnlock ?? false,
        });
      }),

    /** The attempt is stored as wrong before the PIN is tried, so killing the app gains nothing. */
    tryPin: (pin: string) =>
      inTurn(async (): Promise<{ key?: Uint8Array; attemptsLeft: number }> => {
        const vault = await loadExisting();
        if (vault.failedPinCount >= PIN_ATTEMPTS) {
          return { attemptsLeft: 0 };
        }
        const counted = { ...vault, failedPinCount: vault.failedPinCount + 1 };
        await save(counted);
        const sealer = await createSealer(
          await keyFromPin(pin, hexToBytes(vault.secret), vault.rounds),
        );
        const key = await sealer
          .open(hexToBytes(vault.wrappedKey), ITEM)
          .catch(() => undefined);
        if (!key) {
          return { attemptsLeft: statusOf(counted).attemptsLeft };
        }
        await save({ ...vault, failedPinCount: 0 });
        return { key, attemptsLeft: PIN_ATTEMPTS };
      }),

    resetAttempts: () => update({ failedPinCount: 0 }),

    setFaceUnlock: (faceUnlock: boolean) => update({ faceUnlock }),

    destroy: () => inTurn(() => keychain.remove(ITEM)),
  };
}

export type Vault = ReturnType<typeof createVault>;
