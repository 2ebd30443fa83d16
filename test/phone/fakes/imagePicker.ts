import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { handset } from './handset';

/** The user picks one photo, which the library copies to a temporary file. */
export async function launchImageLibrary() {
  const path = '/tmp/map.jpg';
  const bytes = Buffer.from('a photo of a map');
  handset.files.set(path, bytes);
  const type = Platform.OS === 'ios' ? 'image/jpg' : 'image/jpeg';
  return {
    assets: [
      {
        uri: `file://${path}`,
        fileName: 'map.jpg',
        type,
        fileSize: bytes.length,
      },
    ],
  };
}
