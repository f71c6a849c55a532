import { createCanvas, type Canvas } from '@napi-rs/canvas';

export interface Label {
  /** Each line's text and its size in pixels. */
  lines: [string, number][];
  /** Degrees, clockwise. */
  tilt?: number;
  /** Pixels. */
  blur?: number;
  ink?: string;
  paper?: string;
  font?: string;
  /** Darkens one side, as a hand does. */
  shadow?: boolean;
}

export const BISCUIT: Label = {
  lines: [
    ['Sunrise Bakers', 44],
    ['Butter Biscuit', 92],
    ['Net weight 200 g', 34],
    ['MRP ₹ 45.00', 54],
    ['Batch 2207 Packed 06/01/2027', 28],
  ],
};

const [WIDTH, HEIGHT] = [1080, 1280];

/** A JPEG of the label lying on a counter. */
export function labelPhoto(label: Label): Buffer {
  const { lines, tilt = 0, blur = 0, ink = '#222', paper = '#f6efdc', font = 'Noto Sans', shadow } = label;
  const sharp = createCanvas(WIDTH, HEIGHT);
  const pen = sharp.getContext('2d');
  pen.fillStyle = '#8a7560';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.translate(WIDTH / 2, HEIGHT / 2);
  pen.rotate((tilt * Math.PI) / 180);
  const height = lines.reduce((sum, [, size]) => sum + size * 1.6, 0);
  pen.fillStyle = paper;
  pen.fillRect(-430, -height / 2 - 60, 860, height + 120);
  pen.fillStyle = ink;
  pen.textAlign = 'center';
  let top = -height / 2;
  for (const [text, size] of lines) {
    pen.font = `${size > 60 ? 'bold ' : ''}${size}px "${font}", "Noto Sans Devanagari", "DejaVu Sans", sans-serif`;
    pen.fillText(text, 0, top + size * 1.15);
    top += size * 1.6;
  }

  return throughLens(sharp, { blur, shadow });
}

/** A JPEG of the scene, as a phone's camera would spoil it. */
export function throughLens(sharp: Canvas, { blur = 0, shadow }: Pick<Label, 'blur' | 'shadow'>): Buffer {
  const { width, height } = sharp;
  const photo = createCanvas(width, height);
  const lens = photo.getContext('2d');
  lens.filter = `blur(${blur}px)`;
  lens.drawImage(sharp, 0, 0);
  if (shadow) {
    const shade = lens.createLinearGradient(0, 0, width, 0);
    shade.addColorStop(0, 'rgba(0, 0, 0, 0)');
    shade.addColorStop(1, 'rgba(0, 0, 0, 0.65)');
    lens.fillStyle = shade;
    lens.fillRect(0, 0, width, height);
  }
  return photo.toBuffer('image/jpeg', 85);
}
