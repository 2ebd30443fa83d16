import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { LookProvider } from '../../theme';
import { LockedContext } from './environment';
import { Field } from './Field';
import { Notice } from './Notice';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);
function spoken() {
  jest.runOnlyPendingTimers();
  return announce.mock.calls.map(([words]) => words);
}
const onIos = (words: string[]) => (Platform.OS === 'ios' ? words : []);

const shown = (children: ReactNode, locked = false) => (
  <LookProvider mode="light">
    <LockedContext value={locked}>{children}</LockedContext>
  </LookProvider>
);

beforeEach(() => {
  jest.useFakeTimers();
  announce.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a field’s error is said once it has settled, by VoiceOver or as a live region', () => {
  render(shown(<Field label="PIN" hint="Four digits" />));
  for (const error of ['Too short.', 'Wrong PIN.']) {
    screen.rerender(shown(<Field label="PIN" error={error} />));
  }
  expect(spoken()).toEqual(onIos(['Wrong PIN.']));
  screen.rerender(shown(<Field label="PIN" error="Wrong PIN." />));
  expect(spoken()).toEqual(onIos(['Wrong PIN.']));
  expect(screen.getByRole('alert')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('nothing is said from under the lock', () => {
  const notice = <Notice tone="danger" message="The lease was withdrawn" />;
  render(shown(notice, true));
  expect(spoken()).toEqual([]);
  screen.rerender(shown(notice));
  expect(spoken()).toEqual(onIos(['The lease was withdrawn']));
});
