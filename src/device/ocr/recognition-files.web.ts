/** Where the build puts the text and barcode recognisers. */
export const RECOGNITION_FILES = `${process.env.EXPO_BASE_URL ?? ''}/ocr`;
