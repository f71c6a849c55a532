/** The browser's text recogniser, which is fetched apart from the app. */
export interface ReaderFiles {
  state: 'missing' | 'fetching' | 'kept';
  bytes: number;
  /** How much of them is here, from 0 to 1. */
  share: number;
}

/** Hears how much of a photo has been read, from 0 to 1. Only the browser reports it. */
export type OnProgress = (share: number) => void;
