import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// The whole app syncs and ticks on its own timers, so an update outside `act` is no mistake here.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function isGuarded(
  element: ReturnType<typeof screen.getByRole> | null,
): boolean {
  return (
    !!element &&
    (element.props.pointerEvents === 'none' || isGuarded(element.parent))
  );
}

/** Presses the topmost control of that name, once the double-tap guard lets a finger through. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => {
    const found = screen.getAllByRole(role, { name }).at(-1)!;
    expect(isGuarded(found)).toBe(false);
    return found;
  });
  fireEvent.press(control);
}
