import { scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';
import type { FoundQr } from './found-qr';

/**
 * The QR in a picture. Null when none can be read, as on any Android phone without the Play Store. Its corners are
 * right only if the picture's `height` is given.
 */
export async function findQr({ uri, height = 0 }: { uri: string; height?: number }): Promise<FoundQr | null> {
  const [code] = await scanFromURLAsync(uri, ['qr']).catch(() => []);
  if (!code) return null;
  // Both give the picture's own pixels, but iOS measures from the bottom.
  const corners = code.cornerPoints.map(({ x, y }) => ({ x, y: Platform.OS === 'ios' ? height - y : y }));
  // Android's `data` is meant for display, and only `raw` is sure to be the whole text.
  return { text: code.raw ?? code.data, corners };
}
