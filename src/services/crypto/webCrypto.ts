/** A key inside WebCrypto. */
export interface KeyHandle {
  readonly type: string;
}

type Algorithm = string | ({ name: string } & Record<string, unknown>);

type Cipher = (
  algorithm: Algorithm,
  key: KeyHandle,
  data: Uint8Array,
) => Promise<ArrayBuffer>;

/** The part of WebCrypto that browsers, Node and react-native-quick-crypto all have. */
declare const crypto: {
  getRandomValues(bytes: Uint8Array): Uint8Array;
  subtle: {
    encrypt: Cipher;
    decrypt: Cipher;
    deriveBits(
      algorithm: Algorithm,
      key: KeyHandle,
      bits: number,
    ): Promise<ArrayBuffer>;
    importKey(
      format: 'raw',
      key: Uint8Array,
      algorithm: Algorithm,
      extractable: false,
      uses: string[],
    ): Promise<KeyHandle>;
    generateKey(
      algorithm: Algorithm,
      extractable: true,
      uses: string[],
    ): Promise<{ publicKey: KeyHandle; privateKey: KeyHandle }>;
    exportKey(format: 'spki' | 'pkcs8', key: KeyHandle): Promise<ArrayBuffer>;
  };
};

export const subtle = () => crypto.subtle;

export const randomBytes = (length: number) =>
  crypto.getRandomValues(new Uint8Array(length));
