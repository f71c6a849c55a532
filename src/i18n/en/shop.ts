export const welcome = {};
export const company = {};
export const camera = {};
export const products = {};
export const settings = {};
