// PENDING(receipts)
export const receipts = {};
