// PENDING(media)
import type { Attachment } from '@stopfolio/core/media/attachment';
import type { ReactNode } from 'react';

export interface AttachmentListProps {
  attachments: Attachment[];
}

export function AttachmentList(_props: AttachmentListProps): ReactNode {
  return null;
}
