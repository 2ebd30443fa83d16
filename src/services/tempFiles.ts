import { mkdir, readFile } from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import { fromBase64 } from './base64';
import { FOLDERS, appendBytes, removePath } from './storage/phoneFolders';

/*
 * Plain files, for the phone libraries that work only with paths. Remove each as soon as it is
 * done with; any that a kill leaves behind go at the next start.
 */

export async function tempPath(extension: string): Promise<string> {
  await mkdir(FOLDERS.plain);
  return `${FOLDERS.plain}/${uuid()}.${extension}`;
}

export const appendToTempFile = appendBytes;

export async function writeTempFile(bytes: Uint8Array, extension: string) {
  const path = await tempPath(extension);
  await appendToTempFile(path, bytes);
  return path;
}

export const removeTempFile = removePath;

/** Reads the file and removes it. Takes a path or a `file://` address. */
export async function takeTempFile(path: string): Promise<Uint8Array> {
  try {
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    await removePath(path);
  }
}
