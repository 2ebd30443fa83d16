import { Buffer } from 'node:buffer';
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { handset } from './handset';

const IOS = Platform.OS === 'ios';
const HOME = IOS ? '/var/mobile/App' : '/data/user/0/com.execdocs';

export const DocumentDirectoryPath = `${HOME}/${IOS ? 'Documents' : 'files'}`;
export const LibraryDirectoryPath = IOS ? `${HOME}/Library` : undefined;
export const CachesDirectoryPath = `${HOME}/${IOS ? 'Library/Caches' : 'cache'}`;
export const TemporaryDirectoryPath = `${HOME}/${IOS ? 'tmp/' : 'cache'}`;

type Encoding = 'base64' | 'utf8';

const plain = (path: string) =>
  posix.normalize(path.replace(/^file:\/\//, '')).replace(/\/$/, '');

const failure = (code: string, path: string) =>
  Object.assign(new Error(`${code}: ${path}`), { code });

const everyPath = () => [...handset.files.keys(), ...handset.folders];

const below = (folder: string) =>
  everyPath().filter(path => path.startsWith(`${plain(folder)}/`));

const isThere = (path: string) =>
  everyPath().includes(plain(path)) || below(path).length > 0;

function contentOf(path: string) {
  const content = handset.files.get(plain(path));
  if (!content) {
    throw failure('ENOENT', path);
  }
  return content;
}

function put(path: string, content: Buffer) {
  handset.beforeChange();
  if (!isThere(posix.dirname(plain(path)))) {
    throw failure('ENOENT', path);
  }
  handset.files.set(plain(path), content);
}

function diskFullAt(path: string) {
  if (!IOS) {
    return new Error('write failed: ENOSPC (No space left on device)');
  }
  const ExceptionReason =
    '*** -[NSConcreteFileHandle writeData:]: No space left on device';
  return isThere(path)
    ? Object.assign(failure('RNFS:0', path), { userInfo: { ExceptionReason } })
    : failure('ENOENT', path);
}

export const exists = async (path: string) => isThere(path);

export const mkdir = async (path: string) => {
  handset.folders.add(plain(path));
};

export async function appendFile(
  path: string,
  text: string,
  encoding: Encoding = 'utf8',
) {
  if (handset.diskFull) {
    throw diskFullAt(path);
  }
  const old = handset.files.get(plain(path)) ?? Buffer.alloc(0);
  put(path, Buffer.concat([old, Buffer.from(text, encoding)]));
}

export const readFile = async (path: string, encoding: Encoding = 'utf8') =>
  contentOf(path).toString(encoding);

export const read = async (
  path: string,
  length: number,
  position: number,
  encoding: Encoding = 'utf8',
) => contentOf(path).toString(encoding, position, position + length);

export const stat = async (path: string) => ({
  path,
  size: contentOf(path).length,
});

export async function readDir(folder: string) {
  if (!isThere(folder)) {
    throw failure('ENOENT', folder);
  }
  const depth = plain(folder).split('/').length;
  const names = new Set(below(folder).map(path => path.split('/')[depth]));
  return [...names].map(name => {
    const path = `${plain(folder)}/${name}`;
    return { name, path, size: handset.files.get(path)?.length ?? 0 };
  });
}

export async function moveFile(from: string, to: string) {
  if (IOS && isThere(to)) {
    throw failure('NSCocoaErrorDomain:516', to);
  }
  put(to, contentOf(from));
  handset.files.delete(plain(from));
}

export async function unlink(path: string) {
  if (!isThere(path)) {
    throw failure('ENOENT', path);
  }
  for (const gone of [...below(path), plain(path)]) {
    handset.beforeChange();
    handset.files.delete(gone);
    handset.folders.delete(gone);
  }
}
