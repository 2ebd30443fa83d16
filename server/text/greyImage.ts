/** One byte a pixel, row by row. */
export interface GreyImage {
  width: number;
  height: number;
  data: Uint8Array;
}

export const isBlank = ({ data }: GreyImage): boolean =>
  data.every(pixel => pixel === data[0]);

export function turnClockwise({ width, height, data }: GreyImage): GreyImage {
  const turned = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      turned[x * height + height - 1 - y] = data[y * width + x]!;
    }
  }
  return { width: height, height: width, data: turned };
}

/** Netpbm's grey format, which Tesseract reads and which needs no encoder. */
export const toPgm = ({ width, height, data }: GreyImage): Buffer =>
  Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
