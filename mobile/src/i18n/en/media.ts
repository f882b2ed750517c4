// PENDING(media)
export const media = {};
