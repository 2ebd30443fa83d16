import { bufferToString, toArrayBuffer } from 'react-native-quick-crypto';

/** The part of `TextDecoder` that the app uses, for Hermes, which has none. It decodes natively. */
export class Utf8Decoder {
  readonly encoding = 'utf-8';

  decode(input: Uint8Array | ArrayBuffer = new Uint8Array()): string {
    const bytes = 'buffer' in input ? toArrayBuffer(input) : input;
    return bufferToString(bytes, 'utf8');
  }
}
