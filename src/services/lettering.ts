import { FontWeight, Skia, TextDirection } from '@shopify/react-native-skia';
import type { Lettering } from '../domain/slip/lettering';

const UNBROKEN = 1e6;

/** Given no fonts, Skia takes each letter from whichever of the system's has it. */
export const lettering: Lettering = (line, style) => {
  const paragraph = Skia.ParagraphBuilder.Make({
    textDirection: style.rightToLeft ? TextDirection.RTL : TextDirection.LTR,
  })
    .pushStyle({
      color: Skia.Color(style.colour),
      fontSize: style.size,
      fontStyle: { weight: style.bold ? FontWeight.Bold : FontWeight.Normal },
    })
    .addText(line)
    .build();
  paragraph.layout(UNBROKEN);
  const width = Math.ceil(paragraph.getMaxIntrinsicWidth()) + 1;
  return {
    width,
    png() {
      // A right-to-left line starts from the right edge of its layout.
      paragraph.layout(width);
      const { baseline = 0 } = paragraph.getLineMetrics()[0] ?? {};
      const surface = Skia.Surface.Make(width, style.height)!;
      paragraph.paint(surface.getCanvas(), 0, style.baseline - baseline);
      return surface.makeImageSnapshot().encodeToBytes();
    },
  };
};
