const worker = require('metro-transform-worker');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');

/** Metro compiles every module once for each platform, though few come out differently. */
async function transform(config, root, file, source, options) {
  if (options.type === 'asset' || source.includes('Platform')) {
    return worker.transform(config, root, file, source, options);
  }
  const key = createHash('sha1')
    .update(JSON.stringify([file, { ...options, platform: null }]))
    .digest('hex');
  const path = join(process.env.COMPILED_MODULES, key);
  if (fs.existsSync(path)) {
    return JSON.parse(fs.readFileSync(path, 'utf8'));
  }
  const result = await worker.transform(config, root, file, source, options);
  fs.writeFileSync(path, JSON.stringify(result));
  return result;
}

module.exports = { transform, getCacheKey: worker.getCacheKey };
