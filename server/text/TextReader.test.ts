import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PDFDocument, degrees } from '@cantoo/pdf-lib';
import { build } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PNG } from 'pngjs';
import { mapPoint } from '../../src/domain/marks/plane';
import { runsOfScan, type ScannedPage } from '../../src/domain/text/scan';
import { sharedFile } from '../../test/support/shared';
import { TextReader, type TextReaderOptions } from './TextReader';

const modules = resolve(__dirname, '../../node_modules');
const never = new AbortController().signal;
let folder: string;
let reader: TextReader;

const readerWith = (options: TextReaderOptions) =>
  new TextReader({
    script: pathToFileURL(join(folder, 'text.worker.mjs')),
    ...options,
  });

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'text-reader-'));
  await symlink(modules, join(folder, 'node_modules'));
  await symlink(join(modules, 'pdfjs-dist/cmaps'), join(folder, 'cmaps'));
  await build({
    entryPoints: [join(__dirname, 'text.worker.ts')],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
  });
  reader = readerWith({});
});

afterAll(async () => {
  reader.close();
  await rm(folder, { recursive: true });
});

async function saved(bytes: Uint8Array | string) {
  const path = join(folder, randomUUID());
  await writeFile(path, bytes);
  return path;
}

async function typed(...lines: string[]) {
  const pdf = await PDFDocument.create();
  for (const line of lines) {
    pdf.addPage([400, 100]).drawText(line, { x: 20, y: 50, size: 16 });
  }
  return saved(await pdf.save());
}

const ANGLES = [0, 90, 180];

/** A typed page, a picture of one at each angle, and a blank page. */
async function partlyScanned() {
  const pdfium = await PDFiumLibrary.init();
  const original = await pdfium.loadDocument(
    await readFile(await typed('The warehouse lease ends in March')),
  );
  const { width, height, data } = await original
    .getPage(0)
    .render({ scale: 3, render: 'bitmap' });
  const png = Object.assign(new PNG({ width, height }), {
    data: Buffer.from(data),
  });
  const pdf = await PDFDocument.load(
    await readFile(await typed('Covering letter')),
  );
  const picture = await pdf.embedPng(new Uint8Array(PNG.sync.write(png)));
  for (const angle of ANGLES) {
    const page = pdf.addPage([400, 100]);
    page.drawImage(picture, { width: 400, height: 100 });
    page.setRotation(degrees(angle));
  }
  pdf.addPage([400, 100]);
  return saved(await pdf.save());
}

async function withReader<T>(
  options: TextReaderOptions,
  work: (own: TextReader) => Promise<T>,
) {
  const own = readerWith(options);
  try {
    return await work(own);
  } finally {
    own.close();
  }
}

test('reads text layers, and recognises the pages that have none, whichever way up', async () => {
  const { pages } = await reader.read(await partlyScanned(), never);
  expect(pages).toMatchObject([
    { text: 'Covering letter', source: 'text' },
    ...ANGLES.map(() => ({
      text: 'The warehouse lease ends in March',
      source: 'ocr',
    })),
    { text: '', source: 'none' },
  ]);

  // The first word begins 20 points in and stands on the middle line of a page 400 by 100.
  const firstWords = (pages as unknown as ScannedPage[])
    .slice(1, -1)
    .map((page, at) => {
      const size =
        ANGLES[at] === 90
          ? { width: 100, height: 400 }
          : { width: 400, height: 100 };
      const { x, y } = mapPoint(runsOfScan(page, size)[0]!.toSheet, {
        x: 0,
        y: 1,
      });
      return [x, y].map(value => Math.round(value / 5) * 5);
    });
  expect(firstWords).toEqual([
    [20, 50],
    [50, 20],
    [380, 50],
  ]);
});

test('goes on from the pages that were recognised before', async () => {
  const recognised = {
    1: { text: 'Earlier' },
    2: { text: '' },
    3: { text: 'Too' },
  };
  const { pages } = await reader.read(await partlyScanned(), never, recognised);
  expect(pages.map(({ text }) => text)).toEqual([
    'Covering letter',
    'Earlier',
    '',
    'Too',
    '',
  ]);
  expect(Object.keys(recognised)).toEqual(['1', '2', '3', '4']);
});

test('refuses a file that is no PDF, and goes on to the next', async () => {
  await expect(reader.read(await saved('not a PDF'), never)).rejects.toThrow(
    'Invalid PDF',
  );
  expect((await reader.read(await typed('Next'), never)).pages[0]?.text).toBe(
    'Next',
  );
});

test.each([
  [{ memoryBytes: 1 }, 'more memory than is allowed'],
  [{ stepMs: 1 }, 'longer than is allowed'],
])('stops at the cap %j', async (caps, cause) => {
  const pdf = await typed('Any');
  await expect(
    withReader({ caps }, own => own.read(pdf, never)),
  ).rejects.toThrow(cause);
});

test('keeps what it has read when OCR fails or the text is too long', async () => {
  const skipped: number[] = [];
  const options = {
    ocrFolder: join(folder, 'absent'),
    caps: { failures: 1, pageChars: 8 },
    onSkipped: (page: number) => skipped.push(page),
  };
  const pdf = await partlyScanned();
  const { pages } = await withReader(options, own => own.read(pdf, never));
  expect(pages.map(({ text }) => text)).toEqual(['Covering', '', '', '', '']);
  expect(skipped).toEqual([2, 3]);
});

test('stops when told to', async () => {
  const stopping = new AbortController();
  const reading = reader.read(await typed('Any'), stopping.signal);
  stopping.abort(new Error('Shutting down'));
  await expect(reading).rejects.toThrow('Shutting down');
});

const corpus = sharedFile('corpus/pdf');
const sample = (name: string) => join(corpus!, name);

(corpus ? describe : describe.skip)(
  'public samples (skipped without ../shared/corpus)',
  () => {
    test.each([
      ['cyrillic-drawing.pdf', 'Масштаб'],
      ['cjk-noembed-sjis.pdf', 'あいうえお'],
      ['libreoffice-letter.pdf', 'Lorem ipsum'],
    ])('%s has %s', async (name, words) => {
      const { pages } = await reader.read(sample(name), never);
      expect(pages[0]).toEqual({
        text: expect.stringContaining(words),
        source: 'text',
      });
    });

    test('a file with a password has no pages', async () => {
      expect(await reader.read(sample('password-user.pdf'), never)).toEqual({
        pages: [],
      });
    });
  },
);
