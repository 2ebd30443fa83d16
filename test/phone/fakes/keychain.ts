import { Platform } from 'react-native';
import { handset, passesSensor, type KeychainItem } from './handset';

export const { ACCESSIBLE, ACCESS_CONTROL, STORAGE_TYPE } = jest.requireActual(
  'react-native-keychain/src/enums',
);

type Options = { service: string } & Partial<KeychainItem>;

const IOS = Platform.OS === 'ios';

/** On Android it is the storage that asks for the owner, whatever the access control says. */
const guarded = ({ accessControl, storage }: Partial<KeychainItem>) =>
  IOS ? Boolean(accessControl) : storage === STORAGE_TYPE.AES_GCM;

function prompt() {
  if ((IOS || !handset.justUnlocked) && !passesSensor()) {
    throw Object.assign(new Error('Authentication failed'), {
      code: 'E_AUTH_ERROR',
    });
  }
}

export async function resetGenericPassword({ service }: Options) {
  const item = handset.keychain.get(service);
  if (item && !IOS) {
    handset.beforeChange();
    item.keyDeleted = true;
  }
  handset.beforeChange();
  handset.keychain.delete(service);
  return true;
}

export async function setGenericPassword(
  username: string,
  password: string,
  { service, accessible, accessControl, storage }: Options,
) {
  const item = { username, password, accessible, accessControl, storage };
  if (IOS) {
    await resetGenericPassword({ service });
  } else if (guarded(item)) {
    prompt();
  }
  handset.beforeChange();
  handset.keychain.set(service, item);
  return { service, storage };
}

export async function getGenericPassword({ service }: Options) {
  const item = handset.keychain.get(service);
  if (item?.keyDeleted) {
    throw new Error('Decryption failed');
  }
  if (item && guarded(item)) {
    prompt();
  }
  return item ? { service, ...item } : false;
}

export const getAllGenericPasswordServices = async ({
  skipUIAuth = false,
} = {}) =>
  [...handset.keychain]
    .filter(([, item]) => !(IOS && skipUIAuth && guarded(item)))
    .map(([service]) => service);
