import type { Lettering } from '../domain/slip/lettering';
import { fromBase64 } from './base64';

export const lettering: Lettering = (line, style) => {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d')!;
  const font = `${style.bold ? 500 : 400} ${style.size}px Roboto, sans-serif`;
  context.font = font;
  const width = Math.ceil(context.measureText(line).width) + 1;
  return {
    width,
    png() {
      // A new size also resets the context.
      Object.assign(canvas, { width, height: style.height });
      context.font = font;
      context.fillStyle = style.colour;
      context.direction = style.rightToLeft ? 'rtl' : 'ltr';
      context.textAlign = 'left';
      context.fillText(line, 0, style.baseline);
      return fromBase64(canvas.toDataURL('image/png').split(',')[1]!);
    },
  };
};
