import { PDFDocument } from '@cantoo/pdf-lib';
import { adtsFrames } from '../../../test/support/adtsFrames';
import { strokeOf } from '../../../test/support/handwriting';
import { SHEET, sheetToBytes } from '../ink/sheet';
import { summarise } from '../instruction';
import { resolutionSchema, type Resolution } from '../records/resolution';
import { resolutionFiles } from './resolutionFiles';
import { wrap } from './wrap';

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

test('letters that the font lacks do not stop a slip', async () => {
  const files = await filesOf(resolution({ text: '契約 👍🏽 عقد\u0000\t\f\b.' }));
  expect((await PDFDocument.load(files[0]!.bytes)).getPageCount()).toBe(1);
});

test('lines break at spaces, and inside a word only when it is too long', () => {
  const fits = (line: string) => line.length <= 7;
  expect(wrap('one two three\n\nabcdefghijkl m', fits)).toEqual([
    'one two',
    'three',
    '',
    'abcdefg',
    'hijkl m',
  ]);
});
