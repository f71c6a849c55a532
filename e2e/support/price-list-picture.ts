import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { throughLens, type Label } from './label-picture';

export interface PriceList extends Omit<Label, 'lines'> {
  title: string;
  footer?: string;
  /** Each is `name=rupees`, or else a heading. */
  rows: string[];
  columns?: 1 | 2;
  /** How a price is written, with # for its figure. */
  price?: string;
  /** What is repeated between a name and its price. */
  leader?: string;
  /** The price follows its name after this, in place of standing in a column. */
  inline?: string;
  numbered?: boolean;
  ruled?: boolean;
  bold?: boolean;
  /** Of the letters, in pixels. */
  size?: number;
  /** How much smaller the right edge is than the left, as when the photo is taken from one side. */
  slant?: number;
}

const [WIDTH, HEIGHT] = [1440, 1920];
const [MARGIN, GUTTER] = [50, 70];

export function pairsOn({ rows }: Pick<PriceList, 'rows'>): { name: string; price: string }[] {
  return rows.flatMap((row) => {
    const [name = '', price] = row.split('=');
    return price ? { name, price } : [];
  });
}

function drawRow(pen: SKRSContext2D, list: PriceList, name: string, price: string, width: number) {
  const widthOf = (text: string) => pen.measureText(text).width;
  if (list.inline) return pen.fillText(name + list.inline + price, 0, 0);
  pen.fillText(name, 0, 0);
  pen.fillText(price, width - widthOf(price), 0);
  if (!list.leader) return;
  const room = width - widthOf(name) - widthOf(price) - 12;
  pen.fillText(list.leader.repeat(Math.max(0, room / widthOf(list.leader))), widthOf(name) + 6, 0);
}

function drawBoard(list: PriceList): Canvas {
  const { rows, columns = 1, size = columns === 1 ? 44 : 32, font = 'Noto Sans', ink = '#222' } = list;
  const [perColumn, pitch] = [Math.ceil(rows.length / columns), size * 1.75];
  const board = createCanvas(columns === 1 ? 1060 : 1280, Math.round((perColumn + 5) * pitch));
  const pen = board.getContext('2d');
  const setFont = (scale: number, bold = list.bold) => {
    pen.font = `${bold ? 'bold ' : ''}${size * scale}px "${font}", "Noto Sans Devanagari", "DejaVu Sans", sans-serif`;
  };
  pen.fillStyle = list.paper ?? '#f6efdc';
  pen.fillRect(0, 0, board.width, board.height);
  pen.fillStyle = pen.strokeStyle = ink;
  pen.lineWidth = 2;
  pen.textAlign = 'center';
  setFont(1.5, true);
  pen.fillText(list.title, board.width / 2, pitch * 1.5);
  setFont(0.8);
  pen.fillText(list.footer ?? '', board.width / 2, board.height - pitch * 0.8);
  pen.textAlign = 'left';

  const width = (board.width - 2 * MARGIN - (columns - 1) * GUTTER) / columns;
  let number = 0;
  for (const [index, row] of rows.entries()) {
    const [name = '', figure] = row.split('=');
    const left = MARGIN + Math.floor(index / perColumn) * (width + GUTTER);
    pen.setTransform(1, 0, 0, 1, left, (3 + (index % perColumn)) * pitch);
    if (list.ruled) pen.strokeRect(-16, -pitch * 0.7, width + 32, pitch);
    setFont(figure ? 1 : 1.1, !figure || list.bold);
    if (!figure) pen.fillText(name, 0, 0);
    else {
      const price = (list.price ?? '#').replace('#', figure);
      drawRow(pen, list, list.numbered ? `${++number}.  ${name}` : name, price, width);
    }
  }
  return board;
}

function seenFromOneSide(board: Canvas, slant: number): Canvas {
  const { width, height } = board;
  const seen = createCanvas(width, height);
  const pen = seen.getContext('2d');
  for (let x = 0; x < width; x += 4) {
    const lost = (height * slant * x) / width;
    pen.drawImage(board, x, 0, 4, height, x, lost / 2, 4, height - lost);
  }
  return seen;
}

/** A JPEG of the list on a wall. */
export function priceListPhoto(list: PriceList): Buffer {
  const board = list.slant ? seenFromOneSide(drawBoard(list), list.slant) : drawBoard(list);
  const scene = createCanvas(WIDTH, HEIGHT);
  const pen = scene.getContext('2d');
  pen.fillStyle = '#8a7560';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.translate(WIDTH / 2, HEIGHT / 2);
  pen.rotate(((list.tilt ?? 0) * Math.PI) / 180);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(board, -board.width / 2, -board.height / 2);
  return throughLens(scene, { blur: list.blur ?? 0.7, shadow: list.shadow });
}
