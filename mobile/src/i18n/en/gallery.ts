// PENDING(media)
export const gallery = {};
