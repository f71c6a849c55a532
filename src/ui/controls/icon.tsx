import { memo } from 'react';
import { View } from 'react-native';
import { colors, type Color } from '@/ui/theme';
import { LineDrawing } from './line-drawing';

/**
 * SVG paths on a 24 × 24 grid. An icon font is not used, since its glyphs would end up in controls' accessible
 * names.
 */
const PATHS = {
  back: 'M20 12H4m7-7-7 7 7 7',
  barcode: 'M3 8V5h3m12 0h3v3m0 8v3h-3M6 19H3v-3M7 9v6m3.5-6v6M14 9v6m3-6v6',
  bill: 'M6 3h12v18l-3-2-3 2-3-2-3 2zM9.5 8h5m-5 4h5',
  box: 'm12 3 8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9',
  calculator: 'M6 3h12v18H6zM9 7h6M9.5 12h.01m5 0h.01M9.5 16.5h.01m5 0h.01',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM8.5 13a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0',
  check: 'm5 12.5 5 5 9-10',
  close: 'm6 6 12 12M18 6 6 18',
  down: 'm6 9 6 6 6-6',
  edit: 'm4 20 1-4L16 5l3 3L8 19zM14 7l3 3',
  file: 'M6 3h8l4 4v14H6zM14 3v4h4M9.5 12h5m-5 4h5',
  filter: 'M4 7h16M7 12h10M10 17h4',
  left: 'm15 6-6 6 6 6',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4M12 15v2',
  minus: 'M6 12h12',
  more: 'M11.5 5h1v1h-1zm0 6.5h1v1h-1zm0 6.5h1v1h-1z',
  picture: 'M4 5h16v14H4zM4 16l5-5 4 4 2-2 5 5M15 9h.01',
  plus: 'M12 6v12M6 12h12',
  printer: 'M7 9V4h10v5M7 17H4V9h16v8h-3M7 14h10v6H7z',
  right: 'm9 6 6 6-6 6',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0 6.5 6.5 0 1 0-13 0M15.5 15.5 20 20',
  sliders: 'M4 8h7m4 0h5M15 5v6M4 16h5m4 0h7M9 13v6',
  up: 'm6 15 6-6 6 6',
  warning: 'M12 4 2.5 20h19zM12 10v4m0 3h.01',
} as const;

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'ink', size = 24 }: Props) {
  return (
    <View aria-hidden>
      <LineDrawing path={PATHS[name]} color={colors[color]} size={size} />
    </View>
  );
});
