import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getDeviceName, getUniqueId } from 'react-native-device-info';
import { MMKVLoader } from 'react-native-mmkv-storage';
import { serverAddress } from '../../app.json';
import type { Host } from './DeviceServices';
import { createSignal } from './createSignal';

export function createHost(): Host {
  // The library would probe a Google address. Whether our own server answers is for sync to find.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connected = createSignal(true);
  NetInfo.addEventListener(state => connected.set(state.isConnected !== false));
  // iOS sends no news of the network in the background, and a stale "offline" would stop sync.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  const plain = new MMKVLoader().withInstanceID('preferences-1').initialize();

  return {
    connected,
    preferences: {
      get: name => plain.getString(name) ?? undefined,
      set: (name, value) => plain.setString(name, value),
      remove: name => plain.removeItem(name),
    },
    server: { address: serverAddress, fixed: false },
    identify: async () => ({
      id: await getUniqueId(),
      name: await getDeviceName(),
    }),
    claimStorage: async () => undefined,
  };
}
