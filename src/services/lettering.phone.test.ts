import { Skia } from '@shopify/react-native-skia';
import roboto from 'pdfmake/build/vfs_fonts';
import { lettering } from './lettering';

const STYLE = {
  size: 40,
  height: 72,
  baseline: 50,
  bold: false,
  colour: '#111827',
};

// Skia runs for real here, but has no system fonts to fall back on until it is given one.
beforeAll(() => {
  const fonts = Skia.TypefaceFontProvider.Make();
  const data = Skia.Data.fromBase64(roboto['Roboto-Regular.ttf']);
  fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data)!, 'System');
  const make = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  jest.spyOn(Skia.ParagraphBuilder, 'Make').mockImplementation(style => {
    const builder = make(style, fonts);
    const push = builder.pushStyle.bind(builder);
    builder.pushStyle = text => push({ ...text, fontFamilies: ['System'] });
    return builder;
  });
});

test.each([false, true])(
  'a line fills its picture and stands on the baseline (right to left: %s)',
  rightToLeft => {
    const { width, png } = lettering('HELLE HEH', { ...STYLE, rightToLeft });
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png()))!;
    expect([image.width(), image.height()]).toEqual([width, STYLE.height]);

    const pixels = image.readPixels()!;
    const inked = Array.from(
      { length: width * STYLE.height },
      (_, at) => at,
    ).filter(at => pixels[4 * at + 3]! > 128);
    const columns = inked.map(at => at % width);
    expect(Math.min(...columns)).toBeLessThan(8);
    expect(Math.max(...columns)).toBeGreaterThan(width - 8);
    expect(Math.floor(inked[inked.length - 1]! / width) + 1).toBe(
      STYLE.baseline,
    );
  },
);
