import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { CameraViewProps } from '@stopfolio/mobile/src/adapters/ImageCapturer';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { createBrowserFile } from './createBrowserFile';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
    resizeMode?: 'none';
  }
}

/** Ideal values: the browser picks the camera's nearest native mode. */
const VIDEO_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: 'environment',
  width: 4096,
  height: 3072,
  resizeMode: 'none',
};

export function BrowserCameraView({ isTorchOn, onStateChange }: CameraViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = Boolean(track?.getCapabilities().torch);

  useEffect(() => {
    const video = videoRef.current!;
    const trackPromise = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS }).then(
      stream => {
        const [videoTrack] = stream.getVideoTracks();
        videoTrack?.addEventListener('ended', () => onStateChange({ status: 'unavailable' }));
        setTrack(videoTrack);
        video.srcObject = stream;
        return videoTrack;
      },
      (error: Error) =>
        onStateChange({ status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' }),
    );
    return () => void trackPromise.then(videoTrack => videoTrack?.stop());
  }, [onStateChange]);

  useEffect(() => {
    if (hasTorch) {
      void track?.applyConstraints({ advanced: [{ torch: isTorchOn }] });
    }
  }, [track, hasTorch, isTorchOn]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={VIDEO_STYLE}
      onPlaying={({ currentTarget }) =>
        onStateChange({ status: 'ready', hasTorch, takePhoto: () => captureFrame(currentTarget) })
      }
    />
  );
}

async function captureFrame(video: HTMLVideoElement): Promise<IncomingFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return createBrowserFile(new File([blob], ''));
}

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
