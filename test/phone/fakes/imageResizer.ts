import type Resizer from '@bam.tech/react-native-image-resizer';
import { Buffer } from 'node:buffer';
import { handset } from './handset';
import type { SENSOR } from './visionCamera';

/** Turns the picture upright, fits it within the size, and keeps metadata only when told to. */
const createResizedImage: typeof Resizer.createResizedImage = async (
  uri,
  mostWidth,
  mostHeight,
  _format,
  _quality,
  _rotation,
  _folder,
  keepMeta,
) => {
  const source = handset.files.get(uri.replace('file://', ''));
  const shot: typeof SENSOR = JSON.parse(String(source));
  const [across, down] = shot.turned
    ? [shot.height, shot.width]
    : [shot.width, shot.height];
  const scale = Math.min(1, mostWidth / across, mostHeight / down);
  const size = {
    width: Math.round(across * scale),
    height: Math.round(down * scale),
  };
  const bytes = Buffer.from(
    JSON.stringify({ ...size, gps: keepMeta ? shot.gps : undefined }),
  );
  const name = 'resized.jpg';
  const path = `/cache/${name}`;
  handset.files.set(path, bytes);
  return { ...size, path, uri: `file://${path}`, name, size: bytes.length };
};

export default { createResizedImage };
