/** A photo is stored as taken; a document or a receipt is cropped to its edges. */
export type CaptureSubject = 'photo' | 'document' | 'receipt';
