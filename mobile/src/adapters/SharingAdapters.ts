// PENDING(sharing)
export type SharingAdapters = object;
