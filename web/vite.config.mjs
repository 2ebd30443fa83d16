import { transformAsync } from '@babel/core';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Gesture and animation callbacks do nothing, without an error, unless they pass through this. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

/** The PDF frame inherits this policy on top of its own, so its one inline script is named here. */
const contentPolicy = {
  name: 'content-policy',
  transformIndexHtml() {
    const { scriptHash } = JSON.parse(
      readFileSync(fromHere('../viewer/dist/page.json'), 'utf8'),
    );
    const content = [
      "default-src 'self' blob: data:",
      `script-src 'self' 'wasm-unsafe-eval' '${scriptHash}'`,
      "worker-src 'self' blob:",
      "style-src 'unsafe-inline'",
      "object-src 'none'",
      "base-uri 'none'",
    ].join('; ');
    return [
      {
        tag: 'meta',
        attrs: { 'http-equiv': 'Content-Security-Policy', content },
      },
    ];
  },
};

/** The app's code may run only after CanvasKit, but can be fetched and compiled beside it. */
const fetchAppEarly = {
  name: 'fetch-app-early',
  transformIndexHtml: (_, { bundle }) =>
    Object.values(bundle)
      .filter(({ name }) => name === 'mount')
      .map(({ fileName }) => ({
        tag: 'link',
        attrs: {
          rel: 'modulepreload',
          crossorigin: true,
          href: `/${fileName}`,
        },
        injectTo: 'head',
      })),
};

export default defineConfig({
  root: fromHere('.'),
  logLevel: 'warn',
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: fromHere('reactNative.js') },
    ],
    extensions: [
      ...extensions.map(extension => `.web${extension}`),
      ...extensions,
      '.json',
    ],
  },
  build: {
    outDir: fromHere('../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {
      // CanvasKit names Node's modules in a branch that a browser never takes.
      external: ['fs', 'path'],
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
    },
  },
  plugins: [
    worklets,
    contentPolicy,
    fetchAppEarly,
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: 'ExecDocs',
        short_name: 'ExecDocs',
        theme_color: '#007A3A',
        icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
      },
      // Only the app's own files are kept: documents never pass through this cache.
      workbox: {
        globPatterns: ['**/*'],
        maximumFileSizeToCacheInBytes: 20e6,
        navigateFallbackAllowlist: [/^\/$/],
        clientsClaim: true,
      },
    }),
  ],
});
