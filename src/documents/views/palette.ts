import type { Colour } from '@/domain/business/look';

export interface Palette {
  /** For text on white or on `tint`, and behind white text. */
  primary: string;
  tint: string;
}

export const PALETTES: Record<Colour, Palette> = {
  green: { primary: '#0B5D3B', tint: '#E7F3EC' },
  blue: { primary: '#17488C', tint: '#E8EFF9' },
  maroon: { primary: '#861B35', tint: '#F9EAED' },
  purple: { primary: '#56308F', tint: '#F0EBF8' },
  orange: { primary: '#A34300', tint: '#FCEFE3' },
  black: { primary: '#14181B', tint: '#EEF0F1' },
};
