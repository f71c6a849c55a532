import type { FoundPrinter } from '@/domain/sales/printer';

/** An open link to a printer. */
export interface Connection {
  write(bytes: Uint8Array): Promise<void>;
  /** Never fails. `broken` says that a write did. */
  close(broken?: boolean): Promise<void>;
}

export interface Search {
  /** Called with all that have been heard so far, the likeliest first. A browser lists them itself. */
  onFound(printers: FoundPrinter[]): void;
  signal: AbortSignal;
}

export interface ConnectOptions {
  /** The owner has just asked for a print, so a browser may open its list of devices. */
  byTap: boolean;
}
