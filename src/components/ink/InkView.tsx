import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { outlineOf } from '../../domain/ink/outline';
import { SHEET, writtenBand } from '../../domain/ink/sheet';
import { boundsOf, type Stroke } from '../../domain/ink/stroke';
import { makeStyles } from '../../theme';

interface Props {
  strokes: readonly Stroke[];
  /** What a screen reader calls it. */
  label?: string;
}

/** Android draws each SVG into one bitmap, and crashes on one as large as a whole sheet can be. */
const TALLEST_BAND = 20 * SHEET.line;

function bandsOf(strokes: readonly Stroke[], from: number, length: number) {
  const count = Math.ceil(length / TALLEST_BAND);
  const height = length / count;
  const boxes = strokes.map(stroke => boundsOf([stroke]));
  return Array.from({ length: count }, (_, index) => {
    const top = from + index * height;
    const within = strokes.filter((_stroke, at) => {
      const box = boxes[at];
      return box && box.bottom > top && box.top < top + height;
    });
    return { top, height, strokes: within };
  });
}

/** A sheet's writing, as wide as its parent and as tall as it needs. */
export const InkView = memo(function Writing({ strokes, label }: Props) {
  const styles = useStyles();
  const { top, height } = writtenBand(strokes);
  return (
    <View
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.paper, { aspectRatio: SHEET.width / height }]}
    >
      {bandsOf(strokes, top, height).map(band => (
        <View key={band.top} style={{ flex: band.height }}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 ${band.top} ${SHEET.width} ${band.height}`}
          >
            {band.strokes.map((stroke, index) => (
              <Path key={index} d={outlineOf(stroke)} fill={stroke.colour} />
            ))}
          </Svg>
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  paper: { width: '100%', backgroundColor: colours.paper },
}));
