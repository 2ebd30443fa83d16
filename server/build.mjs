import { build } from 'esbuild';
import { chmod, cp, readFile, readdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const source = dirname(fileURLToPath(import.meta.url));
const root = dirname(source);
const outdir = process.argv[2] ?? join(root, 'dist', 'server');

const { dependencies } = JSON.parse(
  await readFile(join(root, 'package.json'), 'utf8'),
);
const paths = (await readdir(source, { recursive: true })).map(path =>
  join(source, path),
);

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: [
    { in: join(source, 'cli', 'main.ts'), out: 'execdocs' },
    ...paths
      .filter(path => path.endsWith('.worker.ts'))
      .map(path => ({ in: path, out: basename(path, '.ts') })),
  ],
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // All else is compiled in: one file loads much faster than a library's hundreds.
  external: Object.keys(dependencies),
  // CommonJS packages that are compiled in still call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
await chmod(join(outdir, 'execdocs.mjs'), 0o755);
// Without these, the text of a CJK file cannot be read.
await cp(join(root, 'node_modules/pdfjs-dist/cmaps'), join(outdir, 'cmaps'), {
  recursive: true,
});
