/** From the top down. A layer imports only from itself and those below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'usecases',
  'sync',
  'projections',
  'repositories',
  'api',
  'services',
  'theme|i18n|config',
  'domain',
];

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      rule(
        'imports-go-one-way',
        { path: `^src/(${layer})/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    rule('no-circles', {}, { circular: true }),
    rule(
      'app-stands-alone',
      { path: '^src/' },
      { path: '^(server|web|test|e2e|bench)/' },
    ),
    rule(
      'server-shares-only-the-domain',
      { path: '^server/' },
      { path: '^src/(?!domain/)' },
    ),
    rule(
      'domain-has-no-react',
      { path: '^src/domain/' },
      { path: 'node_modules/(react|@react)' },
    ),
    rule(
      'domain-has-no-io',
      { path: '^src/domain/' },
      { dependencyTypes: ['core'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};
