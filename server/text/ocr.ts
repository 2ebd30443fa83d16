import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Page, type Worker } from 'tesseract.js';
import { SCAN_UNITS } from '../../src/domain/text/scan';
import { isBlank, toPgm, turnClockwise, type GreyImage } from './greyImage';
import type { PageReading } from './steps';

const DPI = 250;
/** A poster or a drawing is read at a lower resolution. */
const MOST_PIXELS = 16_000_000;
/** Tesseract's confidence, out of 100, at which a page is taken to be the right way up. */
const UPRIGHT = 70;
/** Below this, what it read is the grain of a picture. */
const LEGIBLE = 45;

/** Tesseract's own folders also hold these, which are not languages. */
const NOT_LANGUAGES = ['osd', 'equ'];

async function languagesIn(folder: string | undefined): Promise<string[]> {
  const names = folder ? await readdir(folder) : [];
  const codes = names.flatMap(
    name => /^(\w+)\.traineddata$/.exec(name)?.[1] ?? [],
  );
  return [...new Set(['eng', ...codes])].filter(
    code => !NOT_LANGUAGES.includes(code),
  );
}

async function startTesseract(folder: string | undefined): Promise<Worker> {
  const english = createRequire(import.meta.url).resolve(
    '@tesseract.js-data/eng',
  );
  const worker = await createWorker(await languagesIn(folder), OEM.LSTM_ONLY, {
    // It looks in its cache first and then under `langPath`, so it never goes to the network.
    cachePath: folder,
    cacheMethod: folder ? 'readOnly' : 'none',
    langPath: join(dirname(english), '4.0.0_best_int'),
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: `${DPI}`,
  });
  return worker;
}

async function draw(
  document: PDFiumDocument,
  number: number,
): Promise<GreyImage> {
  const page = document.getPage(number);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = Math.min(
    DPI / 72,
    Math.sqrt(MOST_PIXELS / (originalWidth * originalHeight)),
  );
  return page.render({
    scale,
    colorSpace: 'Gray',
    render: 'bitmap',
    renderFormFields: false,
  });
}

function readingOf(
  { blocks }: Page,
  { width, height }: GreyImage,
  turns: number,
): PageReading {
  const lines = (blocks ?? [])
    .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines))
    // A box goes with each run between spaces, so a word must be exactly one.
    .map(({ words }) => words.filter(word => /^[^\s\p{C}]+$/u.test(word.text)));
  const words = lines.flat();
  // Tesseract reads lines that run down the page by itself, and gives their boxes as they lie.
  const runsDown =
    words.filter(({ bbox }) => bbox.y1 - bbox.y0 > bbox.x1 - bbox.x0).length *
      2 >
    words.length;
  const boxes = words.flatMap(({ bbox: { x0, y0, x1, y1 } }) =>
    (runsDown
      ? [y0 / height, 1 - x1 / width, y1 / height, 1 - x0 / width]
      : [x0 / width, y0 / height, x1 / width, y1 / height]
    ).map(share => Math.round(share * SCAN_UNITS)),
  );
  const text = lines
    .map(line => line.map(word => word.text).join(' '))
    .join('\n');
  return { text, scan: { turns: (turns + (runsDown ? 3 : 0)) % 4, boxes } };
}

/** Reads pages from their pictures. The engines start when first needed, and serve file after file. */
export class Ocr {
  private pdfium?: PDFiumLibrary;
  private tesseract?: Worker;
  private document?: PDFiumDocument;

  constructor(private readonly folder: string | undefined) {}

  /** The same file must be given until `closeFile`. A page scanned sideways or upside down is turned. */
  async read(path: string, page: number): Promise<PageReading> {
    this.pdfium ??= await PDFiumLibrary.init();
    this.document ??= await this.pdfium.loadDocument(await readFile(path));
    let image = await draw(this.document, page);
    if (isBlank(image)) {
      return { text: '' };
    }
    this.tesseract ??= await startTesseract(this.folder);
    let best: PageReading = { text: '' };
    let confidence = LEGIBLE;
    for (let turns = 0; turns < 4 && confidence < UPRIGHT; turns++) {
      image = turns > 0 ? turnClockwise(image) : image;
      const { data } = await this.tesseract.recognize(
        toPgm(image),
        {},
        { blocks: true },
      );
      if (data.confidence > confidence && data.text.trim()) {
        best = readingOf(data, image, turns);
        confidence = data.confidence;
      }
    }
    return best;
  }

  closeFile(): void {
    this.document?.destroy();
    this.document = undefined;
  }
}
