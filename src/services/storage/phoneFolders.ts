import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  TemporaryDirectoryPath,
  appendFile,
  exists,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toBase64 } from '../base64';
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

interface AppendError {
  code?: string;
  message?: string;
  userInfo?: { ExceptionReason?: string };
}

/** Neither system has a code for a full disk here. iOS calls a file that it cannot begin missing. */
const meansDiskFull = ({ code, message, userInfo }: AppendError) =>
  (IOS && code === 'ENOENT') ||
  /No space left/.test(userInfo?.ExceptionReason ?? message ?? '');

/** Begins the file if need be. Its folder must exist. */
export const appendBytes = (path: string, bytes: Uint8Array) =>
  appendFile(path, toBase64(bytes), 'base64').catch((error: AppendError) => {
    throw meansDiskFull(error) ? new DiskFullError(error.message) : error;
  });
