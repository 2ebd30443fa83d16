import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { handset } from './handset';

/** The user picks one HEIC photo, which the library copies to a temporary file as JPEG. */
export async function launchImageLibrary() {
  const path = '/tmp/map.jpg';
  const bytes = Buffer.from('a photo of a map');
  handset.files.set(path, bytes);
  const [fileName, type] =
    Platform.OS === 'ios'
      ? ['map.jpg', 'image/jpg']
      : ['map.heic', 'image/heic'];
  return {
    assets: [
      {
        uri: `file://${path}`,
        fileName,
        type,
        fileSize: bytes.length,
      },
    ],
  };
}
