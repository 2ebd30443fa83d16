const { createTransformer } = require('babel-jest').default;
const fs = require('node:fs');
const { join } = require('node:path');

// Metro understands `import()`, and Jest does not.
const babel = createTransformer({
  plugins: ['@babel/plugin-transform-dynamic-import'],
});

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, { ...options, configString: '' });

/** Babel's output is the same for iOS and Android, but Jest would compile it once for each. */
function compile(source, file, options) {
  const folder = join(options.config.cacheDirectory, 'phone');
  const path = join(folder, getCacheKey(source, file, options));
  if (fs.existsSync(path)) {
    return JSON.parse(fs.readFileSync(path, 'utf8'));
  }
  const result = babel.process(source, file, options);
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(`${path}.${process.pid}`, JSON.stringify(result));
  fs.renameSync(`${path}.${process.pid}`, path);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: compile };
