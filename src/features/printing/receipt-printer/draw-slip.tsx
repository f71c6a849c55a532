import type { View } from 'react-native';
import { captureShades } from '@/device/print/shades';
import { qrRaster, rasterOf, type Raster } from '@/documents/escpos/raster';
import { piecesOf, type DrawnBlock, type Slip } from '@/documents/escpos/slip';
import { AppError } from '@/domain/base/errors';
import { staged } from '@/features/shared/print-state';
import { yieldToScreen } from '@/state/yield-to-screen';
import { SlipPiece } from './slip-piece';

let nextKey = 0;

/** Turns a slip into dots, a piece at a time. The device lays out the text, since only it can shape every script. */
export async function drawSlip(slip: Slip, across: number): Promise<Raster[]> {
  const rasters: Raster[] = [];
  for (const piece of piecesOf(slip)) {
    rasters.push(Array.isArray(piece) ? await drawBlocks(piece, across) : qrRaster(piece, across));
    await yieldToScreen();
  }
  return rasters;
}

async function drawBlocks(blocks: DrawnBlock[], across: number): Promise<Raster> {
  const key = String(nextKey++);
  try {
    const view = await new Promise<View>((onReady) =>
      staged.set([
        ...staged.get(),
        <SlipPiece key={key} blocks={blocks} across={across} onReady={onReady} />,
      ]),
    );
    const isLogo = blocks.some((block) => block.kind === 'picture' && block.role === 'logo');
    return rasterOf(await captureShades(view), across, isLogo);
  } catch (cause) {
    throw new AppError('slipFailed', { cause });
  } finally {
    staged.set(staged.get().filter((piece) => piece.key !== key));
  }
}
