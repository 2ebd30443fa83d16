/**
 * Builds the PDF page into two modules that the app bundles: dist/page.json, one HTML text with
 * pdf.js and its worker inside, and dist/assets.json, the data files that the page asks for.
 */
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const here = dirname(fileURLToPath(import.meta.url));
const pdfjs = join(here, '../node_modules/pdfjs-dist');

const ASSETS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  // The image decoders only: the script engine in the same folder is left out.
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome125', 'safari18'],
    define: { 'import.meta.url': '"about:blank"' },
  });
  return outputFiles[0].text;
}

async function buildPage() {
  const worker = await bundle(join(pdfjs, 'legacy/build/pdf.worker.mjs'));
  const script = await bundle(join(here, 'src/start.ts'));
  const style = await bundle(join(here, 'src/page.css'));
  const scriptHash = `sha256-${createHash('sha256').update(script).digest('base64')}`;
  const policy = [
    "default-src 'none'",
    `script-src '${scriptHash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>PDF</title><style>${style}</style></head><body>
<script type="text/plain" id="worker">${worker}</script><script>${script}</script></body></html>`;
  return { html, scriptHash };
}

async function collectAssets() {
  const assets = {};
  for (const [folder, wanted] of Object.entries(ASSETS)) {
    for (const name of await readdir(join(pdfjs, folder))) {
      if (wanted.test(name)) {
        assets[name] = await readFile(join(pdfjs, folder, name), 'base64');
      }
    }
  }
  return assets;
}

const write = (name, value) =>
  writeFile(join(here, 'dist', name), JSON.stringify(value));

await mkdir(join(here, 'dist'), { recursive: true });
await write('page.json', await buildPage());
await write('assets.json', await collectAssets());
