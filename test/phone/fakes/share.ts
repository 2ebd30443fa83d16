import { Platform } from 'react-native';
import { CachesDirectoryPath } from './fs';
import { handset } from './handset';

interface Options {
  url: string;
  type?: string;
  failOnCancel?: boolean;
}

export default {
  async open({ url, type, failOnCancel = true }: Options) {
    const path = decodeURI(url.replace('file://', ''));
    const bytes = handset.files.get(path);
    const reachable =
      Platform.OS === 'ios' || path.startsWith(CachesDirectoryPath);
    if (!bytes || !reachable) {
      throw new Error(`Cannot share ${url}`);
    }
    // Android passes on the chosen app's own result, and one that opens in its own task has none.
    const success = Platform.OS === 'ios' && !handset.shareCancelled;
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    handset.shared.push({ path, type, bytes });
    return { success };
  },
};
