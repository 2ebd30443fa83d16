export interface Passwords {
  hash(password: string): Promise<string>;
  verify(hash: string, password: string): Promise<boolean>;
}

/** Keyboards encode the same accented letter in different ways. */
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const argon2Passwords: Passwords = {
  hash: async password =>
    (await import('@node-rs/argon2')).hash(canonical(password)),
  verify: async (hash, password) =>
    (await import('@node-rs/argon2')).verify(hash, canonical(password)),
};
