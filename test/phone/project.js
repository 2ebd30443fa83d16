/** The Jest project that runs the phone's own modules with one platform's settings. */
module.exports = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/{src,test}/**/*.phone.test.{ts,tsx}'],
});
