import { PDFDocument } from '@cantoo/pdf-lib';
import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { adtsFrames } from '../../../test/support/adtsFrames';
import { strokeOf } from '../../../test/support/handwriting';
import { SHEET, sheetToBytes } from '../ink/sheet';
import { summarise } from '../instruction';
import { resolutionSchema, type Resolution } from '../records/resolution';
import { resolutionFiles } from './resolutionFiles';
import { UNPRINTABLE } from './SlipType';
import { wrap } from './wrap';
import { writeSlip } from './writeSlip';

const INK = '1'.repeat(64);
const AUDIO = '2'.repeat(64);
const NAMES = new Map([
  ['boss', 'Ёлкина Мария Юрьевна'],
  ['legal', 'Щукин Эдуард'],
  ['aide', 'Әлия Қасымова'],
]);
const document = {
  number: 'ВХ-01/15',
  title: 'Об аренде склада',
  sender: 'Агентство',
};

const resolution = (fields: Partial<Resolution>) =>
  resolutionSchema.parse({
    id: 'one',
    documentId: 'letter',
    authorId: 'boss',
    createdAt: '2027-03-10T12:00:00Z',
    updatedAt: '2027-03-10T12:00:00Z',
    ...fields,
  });

const lines = Array.from({ length: 40 }, (_, line) =>
  strokeOf(
    [20, 300, 580].map((x, nth) => ({
      x,
      y: line * SHEET.line + 10 + 20 * nth,
      time: nth,
    })),
  ),
);

const filesOf = (...resolutions: Resolution[]) =>
  resolutionFiles({
    resolutions,
    document,
    nameOf: id => NAMES.get(id),
    readMedia: async key =>
      key === INK ? sheetToBytes(lines) : adtsFrames(500),
  });

test('a long slip runs over pages, and the audio lies beside it, oldest first', async () => {
  const files = await filesOf(
    resolution({ id: 'two', text: 'Ещё', createdAt: '2027-03-11T12:00:00Z' }),
    resolution({
      ...summarise([
        {
          text: 'Ответить',
          executorIds: ['legal', 'aide'],
          dueAt: '2027-03-15',
        },
        { text: 'строка\n'.repeat(60), executorIds: ['gone'], dueAt: null },
      ]),
      inkKey: INK,
      audioKey: AUDIO,
    }),
  );
  expect(files.map(file => file.name)).toEqual([
    'resolution.pdf',
    'resolution.aac',
    'resolution-2.pdf',
  ]);
  const [long, short] = await Promise.all(
    [0, 2].map(nth => PDFDocument.load(files[nth]!.bytes)),
  );
  expect([long!.getPageCount(), short!.getPageCount()]).toEqual([5, 1]);
  expect([long!.getTitle(), long!.getAuthor()]).toEqual([
    'Резолюция ВХ-01/15',
    NAMES.get('boss'),
  ]);
});

describe('letters that the font lacks', () => {
  const text = 'Ответить\n契約 👍🏽\u0000\t.\nعقد 12.';
  const open = async (input: Uint8Array) => ({
    printed: execFileSync('pdftotext', ['-', '-'], { input }).toString(),
    attached: (await PDFDocument.load(input))
      .getAttachments()
      .map(({ data }) => Buffer.from(data).toString()),
  });

  test("are drawn from the device's fonts, each paragraph its own way", async () => {
    const drawn: [string, boolean][] = [];
    const slip = await writeSlip({
      resolution: resolution({ text }),
      document,
      strokes: [],
      nameOf: id => NAMES.get(id),
      language: 'en',
      lettering: (line, { rightToLeft, height }) => ({
        width: 10,
        png() {
          drawn.push([line, rightToLeft]);
          return PNG.sync.write(new PNG({ width: 10, height }));
        },
      }),
    });
    expect(drawn).toEqual([
      ['契約 👍🏽\u0000 .', false],
      ['عقد 12.', true],
    ]);
    const { printed, attached } = await open(slip);
    expect(printed).toContain('Ответить');
    expect(printed).not.toContain(UNPRINTABLE);
    expect(attached).toEqual([expect.stringContaining(text)]);
  });

  test('are marked in an export, which says so and carries the exact text', async () => {
    const [slip] = await filesOf(resolution({ text }));
    const { printed, attached } = await open(slip!.bytes);
    expect(printed).toContain(`${UNPRINTABLE.repeat(3)} 12.`);
    expect(printed).toContain('resolution.txt');
    expect(attached).toEqual([expect.stringContaining(text)]);
  });

  test('do not include the unseen ones that come with pasted text', async () => {
    const [slip] = await filesOf(
      resolution({ text: '\u200eОт\u00adвет\u200b № 5' }),
    );
    expect(await open(slip!.bytes)).toEqual({
      printed: expect.stringContaining('Ответ № 5'),
      attached: [],
    });
  });
});

test('lines break at spaces, and inside a word only when it is too long', () => {
  const fits = (line: string) => line.length <= 7;
  expect(wrap('one two three abcdefghijkl m', fits)).toEqual([
    'one two',
    'three a',
    'bcdefgh',
    'ijkl m',
  ]);
});
