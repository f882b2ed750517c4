// PENDING(native)
export const widgets = {};
