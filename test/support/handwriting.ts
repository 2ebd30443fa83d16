import { readFileSync } from 'node:fs';
import type { Stroke } from '../../src/domain/ink/stroke';
import { StrokeBuilder, type Sample } from '../../src/domain/ink/StrokeBuilder';
import { sharedFile } from './shared';

export const NIB = { colour: '#1d4ed8', width: 3.25 };

/** A joined-up hand at 240 samples a second: loops of changing size and pressure, line after line. */
export const cursive = (count: number): Sample[] =>
  Array.from({ length: count }, (_, index) => {
    const angle = index / 6;
    const across = index * 0.55;
    const row = Math.floor(across / 540);
    const along = row % 2 ? 540 - (across % 540) : across % 540;
    return {
      x: 30 + along + 11 * Math.cos(angle),
      y: 40 + across / 9 + (15 + 6 * Math.sin(index / 47)) * Math.sin(angle),
      pressure: 0.55 + 0.3 * Math.sin(angle + 1),
      time: index * (1000 / 240),
    };
  });

export function strokeOf(samples: readonly Sample[], nib = NIB): Stroke {
  const builder = new StrokeBuilder(nib);
  samples.forEach(sample => builder.add(sample));
  return builder.finish();
}

/** Wacom's 177 real strokes, moved and scaled to span `width`, or `undefined` where the samples are absent. */
export function wacomSamples(width: number): Required<Sample>[][] | undefined {
  const file = sharedFile('corpus/ink/wacom-four-lines.strokes.json');
  if (!file) {
    return undefined;
  }
  const { strokes } = JSON.parse(readFileSync(file, 'utf8')) as {
    strokes: [number, number, number, number][][];
  };
  const scale = width / 1060;
  return strokes.map(stroke =>
    stroke.map(([x, y, time, pressure]) => ({
      x: (x - 175) * scale,
      y: y * scale,
      time,
      pressure,
    })),
  );
}
