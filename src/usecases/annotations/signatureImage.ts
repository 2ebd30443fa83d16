import type { Stroke } from '../../domain/ink/stroke';
import type { Figure } from '../../domain/marks/geometry';
import { signatureFigure } from '../../domain/marks/placement';
import { readValue, writeValue } from '../../repositories/storedValue';
import type { Workspace } from '../Workspace';

const KEY = 'signatureImage';

/** The signature that the user drew on this device. */
export const savedSignature = ({ local }: Workspace) =>
  readValue<Figure>(local, KEY);

export async function saveSignature(
  { local }: Workspace,
  strokes: readonly Stroke[],
): Promise<Figure> {
  const figure = signatureFigure(strokes);
  await writeValue(local, KEY, figure);
  return figure;
}
