import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, useLook, type ColourName } from '../../theme';

interface Props {
  /** Gives this many levels, each from 0 to 100. */
  levels(count: number): readonly number[];
  /** The share of the bars, from the left, that is drawn at full strength. */
  lit?: number;
  tone?: ColourName;
}

const HEIGHT = 32;
const BAR = 3;
const PITCH = 5;

export function Waveform({ levels, lit = 1, tone = 'brand' }: Props) {
  const styles = useStyles();
  const colour = useLook().colours[tone];
  const [width, setWidth] = useState(0);
  const bars = levels(Math.floor(width / PITCH)).map((level, index) => {
    const height = 0.1 + (HEIGHT - BAR - 1) * (level / 100) ** 1.5;
    return `M${index * PITCH + BAR / 2} ${(HEIGHT - height) / 2}v${height}`;
  });
  const split = Math.round(bars.length * lit);
  const pen = { stroke: colour, strokeWidth: BAR } as const;
  return (
    <View
      aria-hidden
      style={styles.box}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT} strokeLinecap="round">
        <Path {...pen} d={bars.slice(0, split).join('')} />
        <Path {...pen} d={bars.slice(split).join('')} opacity={0.4} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  box: { width: '100%', height: HEIGHT, pointerEvents: 'none' },
}));
