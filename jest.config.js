const phone = require('./test/phone/project');

/** Rules, sync and the server: plain TypeScript under Node. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,server,viewer,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.phone\\.test\\.'],
  transform: { '\\.[mc]?[jt]sx?$': '<rootDir>/test/support/transform.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(uuid|@noble|@peculiar|asn1js|pkijs|bytestreamjs|unpdf|content-disposition|cookie)/)',
  ],
};

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  testTimeout: 60_000,
};
