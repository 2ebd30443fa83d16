import { AppState } from 'react-native';
import { biometrics } from './biometrics';
import { createSignal } from './createSignal';
import { signingKeys } from './crypto/signingKeys';
import { createSha256 } from './crypto/streaming';
import type { DeviceServices } from './DeviceServices';
import { createHost } from './host';
import { keychain } from './keychain';
import type { Clock } from './ports';
import { sendBytes } from './sendBytes';
import { disk } from './storage/disk';

declare const performance: { now(): number };

const clock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

export function createDeviceServices(): DeviceServices {
  // "inactive" counts as the foreground, since Face ID's own prompt causes it.
  const foreground = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    foreground.set(state !== 'background'),
  );
  return {
    ...createHost(),
    biometrics,
    clock,
    createSha256,
    disk,
    foreground,
    keychain,
    sendBytes,
    signingKeys,
    uptime: () => performance.now(),
  };
}
