// PENDING(native)
export type WidgetAdapters = object;
