import type { Attachment } from '@stopfolio/core/records/attachment';
import { create } from 'zustand';
import type { FileReceiver } from './useIncomingFiles';

/** Imported files that await the user's choice of a destination. */
export interface IncomingAttachments {
  attachments: Attachment[];
  /** The form, and the trip, that were open when the first file arrived. */
  addToOpenForm?: FileReceiver['onAttachments'];
  openTripId?: string;
}

export const useIncomingAttachmentStore = create<IncomingAttachments>(() => ({ attachments: [] }));
