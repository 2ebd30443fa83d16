import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { pour, safeFileName, type SharedContent } from './sharedContent';
import { appendToTempFile, removeTempFile, tempPath } from './tempFiles';

/** Android answers before the chosen app has read the file, and most often with "cancelled". */
const ANDROID_READING_MS = 2 * 60_000;

/** Opens the share sheet with a plain copy, which is then removed. Cancelling is no error. */
export async function shareFile(
  content: SharedContent,
  name: string,
  type: string,
): Promise<void> {
  const folder = await tempPath('share');
  const path = `${folder}/${safeFileName(name)}`;
  let stillNeeded = false;
  try {
    await mkdir(folder);
    await pour(content, bytes => appendToTempFile(path, bytes));
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type,
      failOnCancel: false,
    });
    stillNeeded = Platform.OS === 'android';
  } finally {
    if (stillNeeded) {
      setTimeout(() => removeTempFile(folder), ANDROID_READING_MS);
    } else {
      await removeTempFile(folder);
    }
  }
}
