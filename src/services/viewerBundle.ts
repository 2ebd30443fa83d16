import assets from '../../viewer/dist/assets.json';
import page from '../../viewer/dist/page.json';

export const viewerHtml = (): string => page.html;

/** The page's data files in base64, by name. */
export const viewerAssets = async (): Promise<Record<string, string>> => assets;
