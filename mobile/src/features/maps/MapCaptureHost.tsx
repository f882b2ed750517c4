import type { ReactNode } from 'react';
import { useMapRenderer } from './useMapRenderer';

/** Mounts the hidden maps from which a phone takes its snapshots. */
export function MapCaptureHost(): ReactNode {
  const CaptureHost = useMapRenderer()?.CaptureHost;
  return CaptureHost ? <CaptureHost /> : null;
}
