/** In pixels. A photo is read at no more than this: 50 megapixels would take 200 MB, and this takes 20. */
export const LONGEST_SIDE = 2560;
