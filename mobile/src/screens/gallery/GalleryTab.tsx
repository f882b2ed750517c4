// PENDING(media)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface GalleryTabProps {
  trip: Trip;
}

export function GalleryTab(_props: GalleryTabProps): ReactNode {
  return null;
}
