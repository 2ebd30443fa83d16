import type { Box, Matrix } from '../../src/domain/marks/plane';

export function html<K extends keyof HTMLElementTagNameMap>(
  tag: K,
  className: string,
) {
  const element = document.createElement(tag);
  element.className = className;
  return element;
}

export function svg<K extends keyof SVGElementTagNameMap>(
  tag: K,
  attributes: Record<string, string | number | undefined> = {},
) {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tag);
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined) {
      element.setAttribute(name, String(value));
    }
  }
  return element;
}

export const transformOf = (matrix: Matrix) => `matrix(${matrix.join(',')})`;

/** Places an element over a part of its page, so that it follows any zoom. */
export function placeOnSheet(element: HTMLElement, box: Box) {
  const units = (value: number) => `calc(var(--unit) * ${value}px)`;
  Object.assign(element.style, {
    left: units(box.x),
    top: units(box.y),
    width: units(box.width),
    height: units(box.height),
  });
}
