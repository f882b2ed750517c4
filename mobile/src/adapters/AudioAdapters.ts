// PENDING(budget)
export type AudioAdapters = object;
