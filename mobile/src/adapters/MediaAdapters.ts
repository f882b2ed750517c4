// PENDING(media)
export type MediaAdapters = object;
