// PENDING(media)
export type NotificationAdapters = object;
