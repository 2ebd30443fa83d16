// React Native's types lack both classes. Hermes has the encoder, and `polyfills.ts` adds the decoder.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

export const toUtf8 = (text: string) => new TextEncoder().encode(text);

export const fromUtf8 = (bytes: Uint8Array) => new TextDecoder().decode(bytes);
