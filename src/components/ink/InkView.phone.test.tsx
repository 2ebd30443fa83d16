import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';
import { SHEET } from '../../domain/ink/sheet';
import { InkView } from './InkView';

const line = (from: number, to: number) => ({
  colour: '#111827',
  width: 2,
  points: [from, to].map(y => ({ x: 100, y, force: 0.5 })),
});

test('a full sheet is drawn in bands, each with the strokes that cross it', () => {
  const end = SHEET.maxLines * SHEET.line - 50;
  render(<InkView strokes={[line(20, 40), line(20, end)]} />);
  const bands = screen.UNSAFE_getAllByType(Svg);
  expect(bands.map(band => band.findAllByType(Path).length)).toEqual([
    2, 1, 1, 1, 1, 1,
  ]);
});
