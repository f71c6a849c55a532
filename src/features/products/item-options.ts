import { formatPercent } from '@/domain/base/format';
import { GST_RATES } from '@/domain/gst/tax';
import { t } from '@/i18n';
import type { Option } from '@/ui/forms/choice';

// The choices that the product form and a bill's line share.

export const RATE_OPTIONS: Option<number | null>[] = GST_RATES.map((value) => ({
  value,
  label: formatPercent(value),
}));

export const priceModeOptions = (): Option<boolean | null>[] => [
  { value: null, label: t('item.followsBill') },
  { value: true, label: t('item.mrp') },
  { value: false, label: t('item.gstExtra') },
];
