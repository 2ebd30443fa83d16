import { drawingOf, type Shape } from '../../src/domain/marks/drawing';
import { type Box, compose, mapBox } from '../../src/domain/marks/plane';
import type { PageMark } from '../../src/domain/viewerMessages';
import { svg, transformOf } from './dom';
import { readBase64 } from './host';
import type { Sheet } from './Sheet';

export interface DrawnMark {
  mark: PageMark;
  element: SVGGElement;
  /** On the sheet. */
  box: Box;
}

const NOTE_BADGE = 'M-5 -12H9V-1H2L-2 3V-1H-5Z';

function photo(id: string, mediaKey: string | null, { width, height }: Box) {
  const group = svg('g');
  group.append(svg('rect', { width, height, fill: 'lightgray' }));
  if (mediaKey) {
    readBase64({ kind: 'photo', id, mediaKey }).then(
      base64 => {
        const href = `data:image/jpeg;base64,${base64}`;
        const preserveAspectRatio = 'none';
        group.append(
          svg('image', { href, width, height, preserveAspectRatio }),
        );
      },
      // The grey stands for a photo that is not on the device yet.
      () => {},
    );
  }
  return group;
}

function elementOf(shape: Exclude<Shape, { kind: 'photo' }>) {
  switch (shape.kind) {
    case 'fill':
      return svg('path', { d: shape.path, fill: shape.colour });
    case 'line':
      return svg('path', {
        d: shape.path,
        fill: 'none',
        stroke: shape.colour,
        'stroke-width': shape.width,
      });
    case 'text': {
      const { x, y, size, colour: fill } = shape;
      const text = svg('text', {
        x,
        y,
        fill,
        'font-size': size,
        'text-anchor': 'middle',
      });
      text.textContent = shape.text;
      return text;
    }
  }
}

/** Adds a mark to its page as SVG, which the browser then scrolls and zooms with the page. */
export function drawMark(
  documentId: string,
  mark: PageMark,
  sheet: Sheet,
): DrawnMark | undefined {
  const drawing = drawingOf(mark.geometry.figure);
  if (!drawing) {
    return undefined;
  }
  const toSheet = compose(sheet.fromPdf, mark.geometry.matrix);
  const box = mapBox(toSheet, drawing.box);
  const figure = svg('g', { transform: transformOf(toSheet) });
  for (const shape of drawing.shapes) {
    figure.append(
      shape.kind === 'photo'
        ? photo(documentId, mark.mediaKey, drawing.box)
        : elementOf(shape),
    );
  }
  const element = svg('g', { 'data-mark': mark.id });
  element.append(figure);
  if (mark.hasNote) {
    const transform = `translate(${box.x + box.width} ${box.y})`;
    element.append(svg('path', { class: 'note', d: NOTE_BADGE, transform }));
  }
  (drawing.tint ? sheet.tint : sheet.overprint).append(element);
  return { mark, element, box };
}
