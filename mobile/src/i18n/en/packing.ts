// PENDING(lead)
export const packing = {};
