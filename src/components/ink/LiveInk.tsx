import { Group, Paint, Path } from '@shopify/react-native-skia';
import type { Live } from './useLiveStroke';

/** Draws the stroke under the pen, inside a Skia canvas. */
export function LiveInk({ live, opacity }: { live: Live; opacity?: number }) {
  return (
    <Group
      color={live.colour}
      // One layer for both parts, or their overlap would be darker.
      layer={opacity === undefined ? undefined : <Paint opacity={opacity} />}
    >
      <Path path={live.settled} />
      <Path path={live.tail} />
    </Group>
  );
}
