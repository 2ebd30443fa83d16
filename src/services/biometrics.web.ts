import { z } from 'zod';
import { fromBase64, toBase64 } from './base64';
import { createSealer } from './crypto/sealer';
import type { Biometrics } from './DeviceServices';
import { keychain } from './keychain';

const ITEM = 'biometric';
const FLAGS_AT = 32;
const USER_VERIFIED = 0x04;

const itemSchema = z.object({
  format: z.literal(1),
  credentialId: z.string(),
  salt: z.string(),
  sealed: z.string(),
});

const random = () => crypto.getRandomValues(new Uint8Array(32));
const bytesOf = (base64: string) => new Uint8Array(fromBase64(base64));

/** The authenticator's PRF gives a secret that exists nowhere in the browser's storage. */
async function sealerFrom(credentialId: string, salt: string) {
  const credential = (await navigator.credentials.get({
    publicKey: {
      challenge: random(),
      allowCredentials: [{ type: 'public-key', id: bytesOf(credentialId) }],
      userVerification: 'required',
      extensions: { prf: { eval: { first: bytesOf(salt) } } },
    },
  })) as PublicKeyCredential;
  const { authenticatorData } =
    credential.response as AuthenticatorAssertionResponse;
  const flags = new DataView(authenticatorData).getUint8(FLAGS_AT);
  const secret = credential.getClientExtensionResults().prf?.results?.first;
  if (!(flags & USER_VERIFIED) || !secret) {
    throw new Error('The owner was not verified');
  }
  return createSealer(new Uint8Array(secret as ArrayBuffer));
}

async function enrol() {
  const name = document.title;
  const credential = (await navigator.credentials.create({
    publicKey: {
      challenge: random(),
      rp: { name },
      user: { id: random(), name, displayName: name },
      pubKeyCredParams: [
        { type: 'public-key', alg: -7 },
        { type: 'public-key', alg: -257 },
      ],
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
      },
      extensions: { prf: {} },
    },
  })) as PublicKeyCredential;
  return toBase64(new Uint8Array(credential.rawId));
}

export const biometrics: Biometrics = {
  async sensor() {
    const available =
      await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable();
    return available ? 'face' : undefined;
  },

  async keep(key) {
    try {
      const credentialId = await enrol();
      const salt = toBase64(random());
      const sealer = await sealerFrom(credentialId, salt);
      const sealed = toBase64(await sealer.seal(key, ITEM));
      await keychain.write(
        ITEM,
        JSON.stringify({ format: 1, credentialId, salt, sealed }),
      );
      return true;
    } catch {
      return false;
    }
  },

  async release() {
    try {
      const item = itemSchema.parse(
        JSON.parse((await keychain.read(ITEM)) ?? ''),
      );
      const sealer = await sealerFrom(item.credentialId, item.salt);
      return await sealer.open(fromBase64(item.sealed), ITEM);
    } catch {
      return undefined;
    }
  },

  forget: () => keychain.remove(ITEM),
};
