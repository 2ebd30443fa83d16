const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** React Native's environment, with real Skia, and without what Node has and Hermes lacks. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { global } = this;
    global.CanvasKit = await (canvasKit ??= loadCanvasKit({}));
    for (const name of [
      'Buffer',
      'TextDecoder',
      'WebAssembly',
      'crypto',
      'structuredClone',
    ]) {
      delete global[name];
    }
    delete global.Array.prototype.toSorted;
    for (const name of [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ]) {
      delete global.Intl[name];
    }
  }
};
