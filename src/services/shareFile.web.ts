import { pour, safeFileName, type SharedContent } from './sharedContent';

/** The browser starts reading the address some time after the click. */
const READING_MS = 60_000;

/** In a browser, sharing is a download. */
export async function shareFile(
  content: SharedContent,
  name: string,
  type: string,
): Promise<void> {
  const parts: Blob[] = [];
  await pour(content, async bytes => {
    parts.push(new Blob([new Uint8Array(bytes)]));
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), READING_MS);
}
