import { scanFromURLAsync } from 'expo-camera';

/** What the QR in a picture says. Null when none can be read, as on any Android phone without the Play Store. */
export async function readQr(dataUri: string): Promise<string | null> {
  const codes = await scanFromURLAsync(dataUri, ['qr']).catch(() => []);
  // Android's `data` is meant for display, and only `raw` is sure to be the whole text.
  return codes[0]?.raw ?? codes[0]?.data ?? null;
}
