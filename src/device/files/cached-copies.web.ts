/** A browser reads a picked file in place, and keeps no copy of a download. */
export async function clearCachedCopies(): Promise<void> {}
