import '../../src/services/polyfills';
import { installMmkv } from './fakes/mmkv';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

installMmkv();
