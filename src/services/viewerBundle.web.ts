import page from '../../viewer/dist/page.json';

/** A chunk of its own, fetched as the app starts: it holds nothing up, and is there offline. */
const assets = import('../../viewer/dist/assets.json');

export const viewerHtml = (): string => page.html;

/** The page's data files in base64, by name. */
export const viewerAssets = async (): Promise<Record<string, string>> =>
  (await assets).default;
