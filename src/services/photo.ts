/** An upright JPEG with no metadata, and so no location. */
export interface Photo {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export const PHOTO_TYPE = 'image/jpeg';

/** Enough to read a photographed page, and well below 10 MB even for pure noise. */
export const PHOTO_LONGEST_SIDE = 2400;
export const PHOTO_QUALITY = 0.85;
