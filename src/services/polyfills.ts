import 'react-native-get-random-values';
import 'intl-pluralrules';
import structuredClone from '@ungap/structured-clone';
import { install } from 'react-native-quick-crypto';
import { Utf8Decoder } from './Utf8Decoder';

install();
Object.assign(globalThis, { TextDecoder: Utf8Decoder, structuredClone });
