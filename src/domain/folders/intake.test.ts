import type { Folder, Intake } from '../records/folder';
import { NO_INTAKE } from './draft';
import { takenEarlier, withSender } from './intake';

const from = (...senders: string[]): Intake => ({ purposes: [], senders });

test('a sender is added tidied, and only once', () => {
  expect(withSender(NO_INTAKE, '  Legal   office ')).toEqual(
    from('Legal office'),
  );
  expect(withSender(from('Legal'), 'LEGAL')).toEqual(from('Legal'));
  expect(withSender(from('Legal'), '  ')).toEqual(from('Legal'));
});

test('a sender past the limits is refused', () => {
  expect(withSender(NO_INTAKE, 'x'.repeat(201))).toBe('tooLong');
  const full = from(...Array.from({ length: 50 }, (_, at) => `S${at}`));
  expect(withSender(full, 'One more')).toBe('tooMany');
});

test('each part of an intake is put down to the first folder that takes it', () => {
  const earlier = [
    { id: 'plain' },
    { id: 'first', intake: { purposes: ['sign'], senders: [] } },
    { id: 'second', intake: { purposes: ['sign'], senders: ['legal'] } },
  ] as Folder[];
  expect(
    takenEarlier({ purposes: ['sign', 'review'], senders: ['Legal'] }, earlier),
  ).toEqual([
    { folderId: 'first', purposes: ['sign'], senders: [] },
    { folderId: 'second', purposes: [], senders: ['Legal'] },
  ]);
});
