// PENDING(sharing)
export const sharing = {};
