import type { Instruction, Point } from './records/resolution';

type Worded = Pick<Instruction, 'text' | 'executorIds' | 'dueAt' | 'points'>;

/** The points of a resolution or draft. One with no list of points is its own single point. */
export const pointsOf = ({
  points,
  text,
  executorIds,
  dueAt,
}: Worded): Point[] =>
  points?.length ? points : [{ text, executorIds, dueAt }];

/** The stored form of some points. The 4,000-character limit applies to its `text`. */
export function summarise(points: readonly Point[]): Worded {
  const several = points.length > 1;
  const dates = points.flatMap(point => point.dueAt ?? []).sort();
  return {
    text: points
      .flatMap(({ text }, index) =>
        several ? (text.trim() ? `${index + 1}. ${text}` : []) : text,
      )
      .join('\n'),
    executorIds: [...new Set(points.flatMap(point => point.executorIds))],
    dueAt: dates[0] ?? null,
    points: several ? [...points] : null,
  };
}

/** Typed text, ink or audio: any one is enough. */
export const saysSomething = (
  instruction: Pick<Instruction, 'text' | 'inkKey' | 'audioKey'>,
): boolean =>
  instruction.text.trim() !== '' ||
  !!instruction.inkKey ||
  !!instruction.audioKey;

const essence = (instruction: Instruction) =>
  JSON.stringify([
    pointsOf(instruction).map(point => [
      point.text,
      point.executorIds,
      point.dueAt,
    ]),
    instruction.inkKey,
    instruction.audioKey,
  ]);

export const sameInstruction = (a: Instruction, b: Instruction): boolean =>
  essence(a) === essence(b);
