import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { resolve } from 'node:path';
import { startEchoServer } from '../test/services/echoServer';

test('the browser’s services keep the same contract as the phone’s', async ({
  page,
}) => {
  const { outputFiles } = await build({
    entryPoints: [resolve(__dirname, '../test/services/inBrowser.ts')],
    bundle: true,
    write: false,
    globalName: 'contract',
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    alias: { 'react-native': 'react-native-web' },
  });
  const echo = await startEchoServer();
  try {
    await page.goto(echo.url);
    await page.addScriptTag({ content: outputFiles[0]!.text });
    const { seen, expected } = await page.evaluate<Record<string, object>>(
      'contract.runContract(location.origin)',
    );
    expect(Object.keys(seen!)).not.toEqual([]);
    expect(seen).toEqual(expected);
  } finally {
    echo.stop();
  }
});
