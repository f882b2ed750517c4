/** A document is cropped to its edges as it is captured. A photo or a receipt is stored as taken. */
export type CaptureSubject = 'photo' | 'document' | 'receipt';
