import type { Row } from '@/documents/views/types';

export type SlipType = 'small' | 'body' | 'strong' | 'title' | 'large';

export interface SlipText {
  kind: 'text';
  text: string;
  type: SlipType;
  align: 'left' | 'center' | 'right';
  framed?: boolean;
}

/** A label at the left and its figure at the right. */
export interface SlipPair extends Row {
  kind: 'pair';
  type: SlipType;
}

export interface SlipPicture {
  kind: 'picture';
  uri: string;
  role: 'logo' | 'signature' | 'qr';
}

/** A code whose squares are known, so that each can be a whole number of dots. */
export interface SlipQr {
  kind: 'qr';
  side: number;
  path: string;
}

/** Whatever needs the device's fonts or picture decoders. */
export type DrawnBlock = SlipText | SlipPair | SlipPicture | { kind: 'gap' } | { kind: 'rule'; solid?: true };

/** What a receipt printer prints, from top to bottom. */
export type Slip = (DrawnBlock | SlipQr)[];

/** Blocks that are drawn as one picture, or a QR. */
export type Piece = DrawnBlock[] | SlipQr;

const BLOCKS_IN_PIECE = 24;

/** Cuts a slip into pieces, so that a bill of any length needs only a small bitmap. A picture stands alone. */
export function piecesOf(slip: Slip): Piece[] {
  const pieces: Piece[] = [];
  let open: DrawnBlock[] | null = null;
  for (const block of slip) {
    if (block.kind === 'qr' || block.kind === 'picture') {
      pieces.push(block.kind === 'qr' ? block : [block]);
      open = null;
    } else if (open && open.length < BLOCKS_IN_PIECE) open.push(block);
    else pieces.push((open = [block]));
  }
  return pieces;
}
