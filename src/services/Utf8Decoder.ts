import { Buffer } from 'react-native-quick-crypto';

/** The part of `TextDecoder` that the app uses, for Hermes, which has none. */
export class Utf8Decoder {
  readonly encoding = 'utf-8';

  decode(input: Uint8Array | ArrayBuffer = new Uint8Array()): string {
    return Buffer.from(new Uint8Array(input)).toString('utf8');
  }
}
