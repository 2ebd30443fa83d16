/** Keeps all of an ordinary photo, and brings one of 50 megapixels under the size limit. */
export const PICKED_LONGEST_SIDE = 4096;
export const PICKED_QUALITY = 0.9;

/** A picture that has been encoded again, and so has lost its location. */
export interface PickedImage {
  name: string;
  type: string;
  /** Zero for a file that is no picture. */
  size: number;
  /** Call `read` or `discard` once, so that no plain copy stays on the device. */
  read(): Promise<Uint8Array>;
  discard(): Promise<void>;
}

export const renamed = (name: string, extension: string): string =>
  `${name.replace(/\.\w+$/, '')}.${extension}`;
