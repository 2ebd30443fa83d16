import '../../src/services/polyfills';
import { installBlobUtil } from './fakes/blobUtil';
import { installDateTimePicker } from './fakes/dateTimePicker';
import { installMmkv } from './fakes/mmkv';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

installBlobUtil();
installDateTimePicker();
installMmkv();
