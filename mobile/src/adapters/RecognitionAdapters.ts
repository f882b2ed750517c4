// PENDING(receipts)
export type RecognitionAdapters = object;
