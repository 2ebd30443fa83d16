// Puts a Brotli copy beside each of the browser build's assets, which the server then prefers.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const assets = new URL('../dist/web/assets/', import.meta.url);
// The highest quality would save a tenth more, and add half a minute to every build.
const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };

await Promise.all(
  (await readdir(assets)).map(async name => {
    const bytes = await readFile(new URL(name, assets));
    await writeFile(
      new URL(`${name}.br`, assets),
      await promisify(brotliCompress)(bytes, { params }),
    );
  }),
);
