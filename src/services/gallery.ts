import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_TYPE } from './photo';
import {
  PICKED_LONGEST_SIDE,
  PICKED_QUALITY,
  type PickedImage,
  renamed,
} from './pickedImage';
import { removeTempFile, takeTempFile } from './tempFiles';

function labelOf(name: string, type: string) {
  // Android encodes all but PNG as JPEG, yet reports the original's name and type.
  if (Platform.OS === 'android' && !['image/png', PHOTO_TYPE].includes(type)) {
    return { name: renamed(name, 'jpg'), type: PHOTO_TYPE };
  }
  // iOS reports the unregistered `image/jpg`.
  return { name, type: type.replace('/jpg', '/jpeg') };
}

/** Opens the system's photo picker, which needs no permission. Resolves to nothing if it is cancelled. */
export async function pickImages(most: number): Promise<PickedImage[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    // Encoding again turns HEIC into JPEG, which every device shows, and drops the location.
    assetRepresentationMode: 'compatible',
    quality: PICKED_QUALITY,
    maxWidth: PICKED_LONGEST_SIDE,
    maxHeight: PICKED_LONGEST_SIDE,
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets.flatMap(
    ({ uri, fileName = 'photo.jpg', type = PHOTO_TYPE, fileSize = 0 }) =>
      uri
        ? {
            ...labelOf(fileName, type),
            size: fileSize,
            read: () => takeTempFile(uri),
            discard: () => removeTempFile(uri),
          }
        : [],
  );
}
