import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { userSchema } from '../domain/records/people';
import { certificateSchema, tokensSchema } from '../domain/wire';
import { subkey } from '../services/crypto/deriveKey';
import { createSealer } from '../services/crypto/sealer';
import type { Keychain } from '../services/DeviceServices';
import { fromUtf8, toUtf8 } from '../services/utf8';

const SCHEMAS = {
  account: z.object({
    server: z.string(),
    user: userSchema,
    tokens: tokensSchema,
  }),
  /** Only a manager's device has one. */
  signing: z
    .object({ privateKey: z.string(), certificate: certificateSchema })
    .nullable(),
};

type Secrets = { [N in keyof typeof SCHEMAS]: z.infer<(typeof SCHEMAS)[N]> };
export type Account = Secrets['account'];
export type SigningSecret = Secrets['signing'];

/** Keychain items that are also sealed under the data key, so they are of no use without the PIN. */
export async function openAccountSecrets(
  keychain: Keychain,
  dataKey: Uint8Array,
) {
  const sealer = await createSealer(await subkey(dataKey, 'secrets'));
  return {
    async read<N extends keyof Secrets>(name: N) {
      const sealed = hexToBytes((await keychain.read(name)) ?? '');
      const text = fromUtf8(await sealer.open(sealed, name));
      return SCHEMAS[name].parse(JSON.parse(text)) as Secrets[N];
    },
    async write<N extends keyof Secrets>(name: N, value: Secrets[N]) {
      const sealed = await sealer.seal(toUtf8(JSON.stringify(value)), name);
      await keychain.write(name, bytesToHex(sealed));
    },
  };
}
