import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  type CameraPhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { type Photo, PHOTO_LONGEST_SIDE, PHOTO_QUALITY } from './photo';
import { removeTempFile, takeTempFile } from './tempFiles';

export const isCameraDenied = async (): Promise<boolean> =>
  ['denied', 'restricted'].includes(VisionCamera.cameraPermissionStatus);

/** The system asks only once. Resolves to whether the camera may be used. */
export async function askForCamera(): Promise<boolean> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

/** The resizer turns the pixels as the file's orientation says, and copies no metadata. */
export async function takePhoto(output: CameraPhotoOutput): Promise<Photo> {
  const { filePath } = await output.capturePhotoToFile({}, {});
  try {
    const keepMeta = false;
    const { path, width, height } = await ImageResizer.createResizedImage(
      `file://${filePath}`,
      PHOTO_LONGEST_SIDE,
      PHOTO_LONGEST_SIDE,
      'JPEG',
      Math.round(PHOTO_QUALITY * 100),
      0,
      null,
      keepMeta,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { bytes: await takeTempFile(path), width, height };
  } finally {
    await removeTempFile(filePath);
  }
}
