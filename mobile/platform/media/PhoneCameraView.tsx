import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../src/adapters/ImageCapturer';
import { isAppInForeground, subscribeToAppState } from '../../src/services/appState';
import { openTemporaryFile } from './openTemporaryFile';

export function PhoneCameraView({ isTorchOn, onStateChange }: CameraViewProps): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  // The default on iOS is HEIF, which Skia cannot decode.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);

  useEffect(() => {
    const reportUnavailable = (): void => onStateChange({ status: 'unavailable' });
    if (hasPermission) {
      getDefaultCameraDevice('back').then(
        camera => (camera ? setDevice(camera) : reportUnavailable()),
        reportUnavailable,
      );
    } else {
      requestPermission().then(
        isGranted => isGranted || onStateChange({ status: 'denied' }),
        reportUnavailable,
      );
    }
  }, [hasPermission, requestPermission, onStateChange]);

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
      {...(hasTorch && isRunning && { torchMode: isTorchOn ? 'on' : 'off' })}
      onStarted={() => {
        setIsRunning(true);
        onStateChange({ status: 'ready', hasTorch, takePhoto });
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onStateChange({ status: 'unavailable' })}
    />
  );
}
