import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { askForCamera, takePhoto } from '../../services/camera';
import type { ViewfinderProps } from './viewfinderProps';

/** There is also no device while the cameras are being listed. */
const LISTING_MS = 2000;

/** The camera's live picture, which fills its parent. */
export function Viewfinder({ ref, onState }: ViewfinderProps) {
  const inFront = useSignal(useWorkspace().ports.foreground);
  const [allowed, setAllowed] = useState(false);
  const back = useCameraDevice('back');
  const front = useCameraDevice('front');
  const device = back ?? front;
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({ take: () => takePhoto(output) }), [output]);

  useEffect(() => {
    askForCamera().then(
      granted => (granted ? setAllowed(true) : onState('denied')),
      () => onState('failed'),
    );
  }, [onState]);
  useEffect(() => {
    if (allowed && !device) {
      const timer = setTimeout(() => onState('missing'), LISTING_MS);
      return () => clearTimeout(timer);
    }
  }, [allowed, device, onState]);

  return allowed && device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={inFront}
      resizeMode="contain"
      // Android's faster surface cannot be layered or moved with a sheet.
      implementationMode="compatible"
      onStarted={() => onState('ready')}
      onError={() => onState('failed')}
    />
  ) : null;
}
