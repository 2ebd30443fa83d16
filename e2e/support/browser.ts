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

/** A second list replaces Playwright's own, so this one has what the tests need of that. */
const DISABLED = [
  // Every window would load two pages of its own for the address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These call home.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These upset automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

const disabling = (...more: string[]) =>
  `--disable-features=${[...DISABLED, ...more].join()}`;

/** The Chromium named by `CHROMIUM`, or the one on the path, or else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: [
    disabling(),
    '--disable-quic',
    // With no GPU, compositing in plain software is much cheaper than through SwiftShader.
    '--disable-gpu-compositing',
    '--use-fake-device-for-media-stream',
    '--enable-unsafe-swiftshader',
  ],
};

export const launchedWith = (...args: string[]) => ({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, ...args] },
});

/** Runs the PDF frame in the app's own process, where a desktop Chromium gives it another. */
export const inOneProcess = launchedWith(disabling('IsolateSandboxedIframes'));
