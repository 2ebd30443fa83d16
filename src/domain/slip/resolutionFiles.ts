import { sheetFromBytes } from '../ink/sheet';
import type { Resolution } from '../records/resolution';
import { audioExtensionOf } from '../voice/clip';
import { writeSlip, type SlipContent } from './writeSlip';

interface Source extends Pick<SlipContent, 'document' | 'nameOf'> {
  resolutions: readonly Resolution[];
  readMedia(mediaKey: string): Promise<Uint8Array>;
}

/**
 * A document's resolutions as files for the back office, oldest first: `resolution.pdf` with its
 * audio beside it, then `resolution-2.pdf`. A slip is in Russian if its title or text is.
 */
export async function resolutionFiles({
  resolutions,
  readMedia,
  ...about
}: Source): Promise<{ name: string; bytes: Uint8Array }[]> {
  const files = [];
  const inOrder = [...resolutions].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  for (const [index, resolution] of inOrder.entries()) {
    const { inkKey, audioKey, text, transcript } = resolution;
    const stem = index ? `resolution-${index + 1}` : 'resolution';
    const slip = await writeSlip({
      ...about,
      resolution,
      strokes: inkKey ? sheetFromBytes(await readMedia(inkKey)) : [],
      language: /[а-яё]/i.test(
        about.document.title + (text || transcript || ''),
      )
        ? 'ru'
        : 'en',
    });
    files.push({ name: `${stem}.pdf`, bytes: slip });
    if (audioKey) {
      const bytes = await readMedia(audioKey);
      files.push({ name: `${stem}.${audioExtensionOf(bytes)}`, bytes });
    }
  }
  return files;
}
