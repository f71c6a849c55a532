export const PAPERS = ['a4', 'a5', 'roll80', 'roll58'] as const;
export type Paper = (typeof PAPERS)[number];

/**
 * In points. A roll has no length, so it gets the 297 mm that receipt printers' drivers offer, and no
 * margin, so that one page runs on into the next.
 */
export const PAGE_SIZES: Record<Paper, { width: number; height: number; margin: number }> = {
  a4: { width: 595, height: 842, margin: 36 },
  a5: { width: 420, height: 595, margin: 26 },
  roll80: { width: 227, height: 842, margin: 0 },
  roll58: { width: 164, height: 842, margin: 0 },
};

export const isRoll = (paper: Paper): boolean => paper === 'roll80' || paper === 'roll58';

/** The copies of a tax invoice for goods (CGST Rule 48). */
export const COPIES = ['original', 'duplicate', 'triplicate'] as const;
export type Copy = (typeof COPIES)[number];
