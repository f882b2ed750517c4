// PENDING(media)
import type { Attachment } from '@stopfolio/core/media/attachment';
import type { ReactNode } from 'react';

export interface CoverPhotoFieldProps {
  mediaId: string | null;
  onChange: (image: Attachment | null) => void;
}

export function CoverPhotoField(_props: CoverPhotoFieldProps): ReactNode {
  return null;
}
