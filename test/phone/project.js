const fake = name => `<rootDir>/test/phone/fakes/${name}`;

/** Packages that ship JSX, Flow, TypeScript or ES modules. */
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@noble',
  'standard-navigation',
  'uuid',
];

/** The Jest project that runs the phone's own modules with one platform's settings. */
module.exports = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/{src,test}/**/*.phone.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|bench)/'],
  testEnvironment: '<rootDir>/test/phone/environment.js',
  resolver: '<rootDir>/test/phone/resolver.js',
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/phone/transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    '^@dr.pogodin/react-native-fs$': fake('fs'),
    '^@react-native-community/netinfo$': fake('netInfo'),
    '^@sayem314/react-native-keep-awake$': fake('keepAwake'),
    '^react-native-biometrics$': fake('biometrics'),
    '^react-native-device-info$': fake('deviceInfo'),
    '^react-native-image-picker$': fake('imagePicker'),
    '^react-native-keychain$': fake('keychain'),
    '^react-native-quick-base64$': fake('quickBase64'),
    '^react-native-quick-crypto$': fake('quickCrypto'),
    '^react-native-share$': fake('share'),
    '^react-native-nitro-sound$': fake('nitroSound'),
    '^react-native-vision-camera$': fake('visionCamera'),
    '^react-native-webview$': fake('webView'),
    '^@bam.tech/react-native-image-resizer$': fake('imageResizer'),
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
});
