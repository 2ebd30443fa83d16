import 'intl-pluralrules';
import { deserialize, serialize } from '@ungap/structured-clone';
import { install } from 'react-native-quick-crypto';
import { Utf8Decoder } from './Utf8Decoder';

// For fontkit. The package's default export would call itself for ever on an engine that has one.
const structuredClone = (value: unknown) => deserialize(serialize(value));

install();
Object.assign(globalThis, { TextDecoder: Utf8Decoder, structuredClone });
