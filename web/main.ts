import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const iconFont = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
document.fonts.add(iconFont);

try {
  // Skia reads CanvasKit as it is imported, so the app must come after it.
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    iconFont.load(),
  ]);
  await import('./mount');
} catch (error) {
  document.getElementById('starting')?.classList.add('failed');
  console.error(error);
}
