import type { IncomingFile } from '@stopfolio/core/adapters/IncomingFile';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../src/adapters/MediaAdapters';
import { openTemporaryFile } from './openTemporaryFile';

export function PhoneCameraView({ isTorchOn, onStateChange }: CameraViewProps): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  // The default on iOS is HEIF, which Skia cannot decode.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        isGranted => isGranted || onStateChange({ status: 'denied' }),
        () => onStateChange({ status: 'unavailable' }),
      );
    } else if (!device) {
      onStateChange({ status: 'unavailable' });
    }
  }, [hasPermission, device, requestPermission, onStateChange]);

  async function takePhoto(): Promise<IncomingFile> {
    const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
    return openTemporaryFile(filePath);
  }

  if (!hasPermission || !device) {
    return null;
  }
  const { hasTorch } = device;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isInForeground}
      resizeMode="contain"
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      {...(hasTorch && { torchMode: isTorchOn ? 'on' : 'off' })}
      onStarted={() => onStateChange({ status: 'ready', hasTorch, takePhoto })}
      onError={() => onStateChange({ status: 'unavailable' })}
    />
  );
}
