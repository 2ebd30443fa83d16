import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  rgb,
  wcagContrast,
  type Rgb,
} from 'culori';
import fc from 'fast-check';
import { FOLDER_PALETTE } from './folderPalette';
import { LOOKS } from './tokens';
import { tonesOf } from './tones';

const anyColour = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);
const EXTREMES = ['#ffffff', '#000000', '#fff', '#ff0', '#0000ff', '#777777'];

// Contrast is measured by culori, not by the tinycolor2 that makes the tones.
describe.each(Object.values(LOOKS))('the $scheme theme', look => {
  const { page, card, field } = look.colours;

  test('any colour keeps 4.5:1 as text and 3:1 as an icon', () => {
    const grounds = [page, card, field].map(ground => [ground] as [string]);
    fc.assert(
      fc.property(anyColour, colour => {
        const { icon, text, wash, onIcon } = tonesOf(colour, look);
        return (
          [page, card].every(ground => wcagContrast(icon, ground) >= 3) &&
          [page, card, field, wash].every(
            ground => wcagContrast(text, ground) >= 4.5,
          ) &&
          wcagContrast(onIcon, icon) >= 4.5
        );
      }),
      {
        numRuns: 2000,
        examples: [...EXTREMES.map(each => [each] as [string]), ...grounds],
      },
    );
  });

  test('a colour that is already legible is drawn as chosen', () => {
    expect(tonesOf('#e0457b', look).icon).toBe('#e0457b');
  });

  test('the text colours keep 4.5:1 on the page and on a card', () => {
    const { colours } = look;
    const inks = [
      'text',
      'secondary',
      'faint',
      'brand',
      'familiarise',
      'review',
      'sign',
      'danger',
    ] as const;
    const pairs = [
      ...inks.flatMap(ink => [page, card].map(on => [colours[ink], on])),
      [colours.faint, field],
      [colours.onBrand, colours.brand],
      [page, colours.danger],
      [colours.onToast, colours.toast],
      [colours.toastAction, colours.toast],
      [colours.onMark, colours.mark],
    ];
    expect(pairs.filter(([a, b]) => wcagContrast(a!, b!) < 4.5)).toEqual([]);
  });

  test.each([
    ['full colour vision', (colour: Rgb) => colour],
    ['protanopia', filterDeficiencyProt(1)],
    ['deuteranopia', filterDeficiencyDeuter(1)],
    ['tritanopia', filterDeficiencyTrit(1)],
  ])('the folder palette stays apart with %s', (_, see) => {
    const seen = Object.values(FOLDER_PALETTE).map(({ light }) =>
      clampRgb(see(rgb(tonesOf(light, look).icon)!)),
    );
    const distances = seen.flatMap((a, at) =>
      seen.slice(0, at).map(b => differenceCiede2000()(a, b)),
    );
    // About 2 can just be noticed; from 10 on, two colours are told apart at a glance.
    expect(Math.min(...distances)).toBeGreaterThan(12);
  });
});
