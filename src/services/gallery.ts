import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedImage } from './pickedImage';
import { removeTempFile, takeTempFile } from './tempFiles';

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
    quality: 0.9,
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets.flatMap(
    ({ uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 }) =>
      uri
        ? {
            name: fileName,
            // iOS reports the unregistered `image/jpg`.
            type: type.replace('/jpg', '/jpeg'),
            size: fileSize,
            read: () => takeTempFile(uri),
            discard: () => removeTempFile(uri),
          }
        : [],
  );
}
