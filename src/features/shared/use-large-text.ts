import { useFontScale } from '@/device/system/font-scale';
import { growth } from '@/ui/theme';

/** Whether text is so large that a row's figures need a line of their own. */
export const useLargeText = (): boolean => useFontScale() > growth.bar;
