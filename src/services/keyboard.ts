/** Takes a key's place on the keyboard, such as `KeyA`, and answers whether it was used. */
export type KeyListener = (code: string) => boolean;

export interface Keys {
  available: boolean;
  /** Returns a function that stops listening. */
  listen(listener: KeyListener): () => void;
}

/** React Native reports no key presses outside a text field, so only the browser has shortcuts. */
export const keys: Keys = { available: false, listen: () => () => {} };
