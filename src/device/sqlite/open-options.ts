export interface OpenDriverOptions {
  /** Called when another browser tab holds the database. Opening goes on once that tab closes. */
  onWaiting(): void;
}
