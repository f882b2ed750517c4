import type { Attachment } from '@stopfolio/core/records/attachment';
import type { ReactNode } from 'react';
import { Panel } from '../../components/Panel';
import { AttachmentItems } from './AttachmentItems';

export interface AttachmentListProps {
  attachments: Attachment[];
}

export function AttachmentList({ attachments }: AttachmentListProps): ReactNode {
  return (
    attachments.length > 0 && (
      <Panel>
        <AttachmentItems attachments={attachments} />
      </Panel>
    )
  );
}
