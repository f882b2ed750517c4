// PENDING(media)
export const documents = {};
