import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv } from 'node:crypto';
import { Platform } from 'react-native';
import { DocumentDirectoryPath, LibraryDirectoryPath } from './fs';
import { handset } from './handset';

const ROOT = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/mmkv`;
const IV = Buffer.alloc(16);

type Entries = Record<string, string | boolean>;

/** Like MMKV, this keeps an instance with its first key until the process ends. */
const instances = new Map<string, { key?: Buffer; entries: Entries }>();

function load(id: string, key?: Buffer): Entries {
  const stored = handset.files.get(`${ROOT}/${id}`) ?? Buffer.alloc(0);
  const text = key
    ? createDecipheriv('aes-128-cfb', key, IV).update(stored)
    : stored;
  try {
    return JSON.parse(text.toString());
  } catch {
    return {};
  }
}

function open(id: string, cryptKey = '') {
  if (!instances.has(id)) {
    // Only the first 16 bytes count.
    const key = cryptKey
      ? Buffer.concat([Buffer.from(cryptKey)], 16)
      : undefined;
    instances.set(id, { key, entries: load(id, key) });
  }
  return true;
}

function instanceOf(id: string) {
  // The native module opens its list of instances by itself.
  if (/^mmkvIdStore$/i.test(id)) {
    open(id);
  }
  return instances.get(id);
}

/** Text crosses as UTF-8, and on iOS as a C string. */
function acrossBindings(text: string) {
  const crossed = Buffer.from(text).toString();
  return Platform.OS === 'ios' ? crossed.split('\0', 1).join() : crossed;
}

function change(name: string, value: string | boolean | undefined, id: string) {
  const instance = instanceOf(id);
  if (!instance) {
    return undefined;
  }
  // The bindings ignore MMKV's own result, so a full disk still reads as success.
  if (handset.diskFull) {
    return true;
  }
  handset.beforeChange();
  if (value === undefined) {
    delete instance.entries[name];
  } else {
    instance.entries[name] = value;
  }
  const text = Buffer.from(JSON.stringify(instance.entries));
  handset.files.set(
    `${ROOT}/${id}`,
    instance.key
      ? createCipheriv('aes-128-cfb', instance.key, IV).update(text)
      : text,
  );
  return true;
}

/** Stands in for the native bindings only: the library's own JavaScript runs on top of them. */
export function installMmkv() {
  Object.assign(globalThis, {
    setupMMKVInstance: (id: string, _mode: number, key: string) =>
      open(id, key),
    setStringMMKV: (name: string, text: string, id: string) =>
      change(name, acrossBindings(text), id),
    setBoolMMKV: change,
    removeValueMMKV: (name: string, id: string) => change(name, undefined, id),
    getStringMMKV(name: string, id: string) {
      const instance = instanceOf(id);
      return instance && (instance.entries[name] ?? null);
    },
    containsKeyMMKV: (name: string, id: string) =>
      name in (instanceOf(id)?.entries ?? {}),
    secureKeyExists: () => false,
  });
}

/** The process has ended: the next open reads the files. */
export const closeMmkv = () => instances.clear();
