// PENDING(media)
import type { Attachment } from '@stopfolio/core/media/attachment';
import type { ReactNode } from 'react';

export interface AttachmentsFieldProps {
  value: Attachment[];
  onChange: (attachments: Attachment[]) => void;
}

export function AttachmentsField(_props: AttachmentsFieldProps): ReactNode {
  return null;
}
