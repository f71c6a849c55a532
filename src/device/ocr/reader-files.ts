// A phone's recogniser is installed with the app, so there is nothing to fetch.
import type { ReaderFiles } from './reader-types';

export const useReaderFiles = (): ReaderFiles | null => null;

/** Call it when the camera opens. */
export const preloadRecogniser: () => void = () => {};
