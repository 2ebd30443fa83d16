import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { outlineOf } from '../../domain/ink/outline';
import { SHEET, writtenBand } from '../../domain/ink/sheet';
import type { Stroke } from '../../domain/ink/stroke';
import { makeStyles } from '../../theme';

interface Props {
  strokes: readonly Stroke[];
  /** What a screen reader calls it. */
  label?: string;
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
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${top} ${SHEET.width} ${height}`}
      >
        {strokes.map((stroke, index) => (
          <Path key={index} d={outlineOf(stroke)} fill={stroke.colour} />
        ))}
      </Svg>
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  paper: { width: '100%', backgroundColor: colours.paper },
}));
