import fc from 'fast-check';
import { POSITION_GAP, positionsForMove } from './positions';

const inOrder = (positions: Map<string, number>) =>
  [...positions]
    .map(([id, position]) => ({ id, position }))
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));

test('a move puts the folder at its place, however crowded the positions', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -2, max: 4 }), { minLength: 1 }),
      fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 40 }),
      (start, moves) => {
        const positions = new Map(start.map((each, at) => [`f${at}`, each]));
        for (const [from, to] of moves) {
          const before = inOrder(positions);
          const wanted = before.map(({ id }) => id);
          const [id] = wanted.splice(from % start.length, 1);
          wanted.splice(to % start.length, 0, id!);
          for (const move of positionsForMove(before, id!, to % start.length)) {
            positions.set(move.id, move.position);
          }
          expect(inOrder(positions).map(each => each.id)).toEqual(wanted);
        }
      },
    ),
  );
});

test('where there is room, a move changes one folder', () => {
  const folders = ['a', 'b', 'c'].map((id, at) => ({
    id,
    position: at * POSITION_GAP,
  }));
  expect(positionsForMove(folders, 'c', 1)).toEqual([
    { id: 'c', position: POSITION_GAP / 2 },
  ]);
  expect(positionsForMove(folders, 'c', 2)).toEqual([]);
});
