const { mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(require('../../metro.config'), {
  transformerPath: require.resolve('./transformOnce'),
});
