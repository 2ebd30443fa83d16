const { transformSync } = require('esbuild');
const { pathToFileURL } = require('node:url');

/** Jest transformer for the Node project: esbuild strips types and leaves modern syntax alone. */
module.exports = {
  process: (source, file) =>
    transformSync(source, {
      loader: /\.tsx?$/.test(file) ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(file).href) },
      sourcefile: file,
      sourcemap: 'inline',
    }),
};
