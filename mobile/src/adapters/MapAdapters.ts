// PENDING(maps)
export type MapAdapters = object;
