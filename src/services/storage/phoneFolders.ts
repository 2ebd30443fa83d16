import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  TemporaryDirectoryPath,
  exists,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { DiskFullError } from '../ports';

const IOS = Platform.OS === 'ios';

/** Never purged by the system, so unsent media is safe here. */
const HOME = IOS ? LibraryDirectoryPath : DocumentDirectoryPath;

export const FOLDERS = {
  /** Where react-native-mmkv-storage puts its files. */
  stores: `${HOME}/mmkv`,
  sealed: `${HOME}/sealed`,
  unfinished: `${HOME}/unfinished`,
  /** Android shares files only from the cache. */
  plain: `${CachesDirectoryPath}/plain`,
  /** The camera, the recorder and the pickers write here. */
  caches: [CachesDirectoryPath, TemporaryDirectoryPath],
  webView: IOS
    ? `${HOME}/WebKit`
    : DocumentDirectoryPath.replace(/[^/]+$/, 'app_webview'),
};

/** `unlink` rejects when nothing is there. */
export async function removePath(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const entriesOf = async (folder: string) =>
  (await exists(folder)) ? readDir(folder) : [];

/** Neither system gives a code for a full disk through this library, only its message. */
export function rethrowDiskFull(error: unknown): never {
  const full = /ENOSPC|No space left|NSCocoaErrorDomain640|out of space/i;
  const { code = '', message = '' } = error as Record<string, string>;
  throw full.test(`${code} ${message}`) ? new DiskFullError(message) : error;
}
