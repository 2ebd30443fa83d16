import { PDFDict, PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { readFileSync } from 'node:fs';
import { openDesk } from '../../../test/support/desk';
import { sharedFile } from '../../../test/support/shared';
import { decodeStrokes } from '../../domain/ink/codec';
import type { Stroke } from '../../domain/ink/stroke';
import { drawingOf } from '../../domain/marks/drawing';
import { type Figure, geometryOf } from '../../domain/marks/geometry';
import { mapBox } from '../../domain/marks/plane';
import type { Spot } from '../../domain/viewerMessages';
import type { Workspace } from '../Workspace';
import { addPenStroke } from './addPenStroke';
import { freeSpot } from './freeSpot';
import { keepPhoto } from './keepPhoto';
import { makeAnnotatedCopy } from './makeAnnotatedCopy';
import { changeMark, deleteMark } from './markEdits';
import { MarkHistory } from './MarkHistory';
import { placeMark } from './placeMark';

const STAMP: Figure = {
  kind: 'stamp',
  stamp: 'agreed',
  word: 'СОГЛАСОВАНО',
  day: '2027-01-06',
};
const LONG_AFTER = 60_000;

const spotAt = (x: number, y: number, page = 1): Spot => ({
  page,
  at: { x, y },
  sheetHeight: 800,
  viewToSheet: [0.5, 0, 0, 0.5, 0, 0],
  sheetToPdf: [1, 0, 0, -1, 0, 800],
});

const strokeAt = (x: number): Stroke => ({
  colour: '#1d4ed8',
  width: 4,
  points: [0, 20].map(step => ({ x: x + step, y: 100, force: 0.5 })),
});

async function blankPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage([600, 800]);
  return pdf.save();
}

async function setUp(bytes?: Uint8Array) {
  const desk = await openDesk();
  const document = await desk.load({ bytes });
  const { workspace } = desk.manager;
  const marks = (of: Workspace = workspace) =>
    of.records.children('annotation', document.id);
  const stamp = (by = workspace, spot = spotAt(300, 300)) =>
    placeMark(by, document.id, spot, { type: 'stamp', figure: STAMP });
  const send = async () => {
    await desk.clock.advance(LONG_AFTER);
    await desk.settle();
  };
  return {
    desk,
    document,
    workspace,
    marks,
    stamp,
    send,
    history: new MarkHistory(workspace),
  };
}

describe('marks', () => {
  test('audio notes go in the margin, and do not hide each other', async () => {
    const { document, workspace, marks } = await setUp();
    const type = 'audio/aac';
    const mediaKey = await workspace.files.saveMedia(Uint8Array.of(1), type);
    const audioInfo = { ms: 1000, type, peaks: [] };
    const figure: Figure = { kind: 'audio', audioInfo };
    for (const page of [1, 1, 1, 2]) {
      const wanted = spotAt(300, 400, page);
      const spot = freeSpot(workspace, document.id, wanted, figure);
      const mark = { type: 'audio', figure, mediaKey } as const;
      await placeMark(workspace, document.id, spot, mark);
    }
    const corners = marks().map(mark =>
      [mark.page, ...geometryOf(mark)!.matrix.slice(4)].join(' '),
    );
    expect(corners.sort()).toEqual([
      '1 554 374',
      '1 554 418',
      '1 554 462',
      '2 554 418',
    ]);
  });

  test('strokes join while they are near in time and place, and undo one by one', async () => {
    const { desk, document, workspace, marks, history } = await setUp();
    const write = (x: number, page = 1) =>
      history.record(last =>
        addPenStroke(
          workspace,
          document.id,
          { spot: spotAt(0, 0, page), stroke: strokeAt(x) },
          last,
        ),
      );
    const strokeCounts = () =>
      marks()
        .map(
          mark =>
            decodeStrokes((geometryOf(mark)?.figure as { ink: string }).ink)
              .length,
        )
        .sort();

    await Promise.all([write(100), write(130), write(160)]);
    expect(strokeCounts()).toEqual([3]);
    await desk.settle();
    await history.undo();
    expect(strokeCounts()).toEqual([2]);
    await write(900);
    await write(900, 2);
    await desk.clock.advance(LONG_AFTER);
    await write(900, 2);
    expect(strokeCounts()).toEqual([1, 1, 1, 2]);
  });

  test('a mark undone offline never reaches the server', async () => {
    const { desk, workspace, marks, stamp, history } = await setUp();
    desk.manager.goOffline();
    await history.record(() => stamp());
    expect(await history.undo()).toBe(true);
    expect(marks()).toEqual([]);
    expect(workspace.sync.summary.current().pending).toBe(0);
    expect(history.canUndo.current()).toBe(false);
  });

  test('edits that were sent are undone on every device, through a delete', async () => {
    const { desk, workspace, marks, stamp, send, history } = await setUp();
    const notes = async () => {
      await send();
      return marks(desk.assistant.workspace).map(mark => mark.text);
    };
    await history.record(() => stamp());
    await history.record(() =>
      changeMark(workspace, marks()[0]!, { text: 'Why?' }),
    );
    await history.record(() => deleteMark(workspace, marks()[0]!));
    expect(await notes()).toEqual([]);
    for (const expected of [['Why?'], [null], []]) {
      expect(await history.undo()).toBe(true);
      expect(await notes()).toEqual(expected);
    }
  });

  test("a colleague's mark comes back only while its delete is held, so its author never changes", async () => {
    const { desk, workspace, marks, stamp, send, history } = await setUp();
    await stamp(desk.assistant.workspace);
    await send();
    const [theirs] = marks();
    await history.record(() => deleteMark(workspace, theirs!));
    expect(await history.undo()).toBe(true);
    expect(marks()).toEqual([theirs]);
    await history.record(() => deleteMark(workspace, theirs!));
    await send();
    expect(await history.undo()).toBe(false);
    expect(marks()).toEqual([]);
  });

  test('a mark placed at a corner stays within the page', async () => {
    const { workspace, marks, stamp } = await setUp();
    await stamp(workspace, spotAt(598, 799));
    const { matrix, figure } = geometryOf(marks()[0]!)!;
    expect(mapBox(matrix, drawingOf(figure)!.box)).toEqual({
      x: 430,
      y: 0,
      width: 170,
      height: 58,
    });
  });

  test('a photo past 10 MB is refused', async () => {
    const { workspace } = await setUp();
    const bytes = new Uint8Array(10 * 1024 * 1024 + 1);
    await expect(
      keepPhoto(workspace, { bytes, width: 4, height: 3 }),
    ).rejects.toThrow('10 MB');
  });
});

describe('the annotated copy', () => {
  test('is made offline, keeps notes as comments, and outlasts any geometry', async () => {
    const original = await blankPdf();
    const { desk, document, workspace, marks, stamp } = await setUp(original);
    desk.manager.goOffline();
    expect(await makeAnnotatedCopy(workspace, document, '')).toBe('unmarked');
    await stamp();
    await changeMark(workspace, marks()[0]!, { text: 'Уточнить (срок)' });
    const matrix = [1, 0, 0, 1, 0, 0];
    const strange = [
      null,
      'text',
      { v: 2, matrix, figure: STAMP },
      { v: 1, matrix: [0, 0, 0, 0, 0, 0], figure: STAMP },
      { v: 1, matrix, figure: { ...STAMP, word: '' } },
      { v: 1, matrix, figure: { kind: 'pen', ink: '1' } },
      { v: 1, matrix, figure: { kind: 'marker', ink: '9?' } },
      { v: 1, matrix, figure: { kind: 'words', boxes: [] } },
      { v: 1, matrix, figure: { kind: 'photo', width: 1e300, height: 1 } },
      { v: 1, matrix, figure: { kind: 'photo', width: 4, height: 3 } },
    ];
    const mediaKey = await workspace.files.saveMedia(
      Uint8Array.of(1, 2, 3),
      'image/jpeg',
    );
    await workspace.outbox.submit(
      strange.flatMap((geometry, index) =>
        [0, 1, 9].map(page => ({
          entity: 'annotation' as const,
          op: 'create' as const,
          payload: {
            id: `odd-${index}-${page}`,
            documentId: document.id,
            page,
            type: 'photo',
            mediaKey,
            geometry,
          },
        })),
      ),
    );

    const copy = (await makeAnnotatedCopy(
      workspace,
      document,
      '',
    )) as Uint8Array;
    const pdf = await PDFDocument.load(copy);
    const comment = pdf.getPage(0).node.Annots()?.lookup(0, PDFDict);
    const read = (key: string) =>
      comment?.lookup(PDFName.of(key), PDFHexString).decodeText();
    expect([read('T'), read('Contents')]).toEqual([
      'Maria Example',
      'Уточнить (срок)',
    ]);
    expect(await workspace.files.readDocument(document)).toEqual(original);
  });

  const corpus = sharedFile('corpus/pdf');
  (corpus ? test : test.skip).each([
    ['password-user.pdf', 'encrypted'],
    ['password-owner-only.pdf', 'encrypted'],
    ['signed-twice.pdf', 'signed'],
    ['signed-pades-lta.pdf', 'signed'],
    ['pdf20-incremental.pdf', 'a copy'],
    ['linearized-labels.pdf', 'a copy'],
    ['annots-word-ink.pdf', 'a copy'],
  ])('of %s from ../shared/corpus: %s', async (name, outcome) => {
    const { document, workspace, stamp } = await setUp(
      new Uint8Array(readFileSync(`${corpus}/${name}`)),
    );
    await stamp();
    const copy = await makeAnnotatedCopy(workspace, document, '');
    expect(typeof copy === 'string' ? copy : 'a copy').toBe(outcome);
  });
});
