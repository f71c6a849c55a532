import { readFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { putBeforeCamera } from './camera';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
});

/** A slightly tilted packet, or with no code an empty counter. */
async function frameOf(code?: string) {
  const canvas = createCanvas(800, 600);
  const context = canvas.getContext('2d');
  context.fillStyle = '#cbb';
  context.fillRect(0, 0, 800, 600);
  if (code) {
    const { image } = await writeBarcode(code, { format: 'EAN13', scale: 4 });
    context.rotate(0.08);
    context.drawImage(await loadImage(Buffer.from(await image.arrayBuffer())), 200, 150);
  }
  return canvas.encode('jpeg', 70);
}

/** The fake camera plays 30 frames a second, over and over. */
export async function film(page, ...scenes: [code: string | undefined, seconds: number][]) {
  const frames = [];
  for (const [code, seconds] of scenes) frames.push(...Array(seconds * 30).fill(await frameOf(code)));
  putBeforeCamera(Buffer.concat(frames));
  await page.context().grantPermissions(['camera']);
}
