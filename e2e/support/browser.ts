import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1280, height: 800 };

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
      join(folder, name),
    ),
  )
  .find(existsSync);

/** The Chromium named by `CHROMIUM`, or the one on the path, or else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: [
    '--disable-quic',
    // With no GPU, compositing in plain software is much cheaper than through SwiftShader.
    '--disable-gpu-compositing',
    '--use-fake-device-for-media-stream',
    '--enable-unsafe-swiftshader',
  ],
};
