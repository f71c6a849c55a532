export const bills = {};
export const editor = {};
export const preview = {};
