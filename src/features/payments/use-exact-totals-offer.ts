import { stopRounding } from '@/data/business/businesses';
import { changeSettings } from '@/data/business/settings';
import { formatMoney } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/overlays/dialog';

/** Call it when a bill goes on a tab. The first time that such a bill was rounded, it offers to stop rounding. */
export function useExactTotalsOffer(): (bill: Pick<Bill, 'businessId' | 'roundOff'>) => Promise<void> {
  const { settings, business } = useSetup();
  const write = useWrite();
  return async ({ businessId, roundOff }) => {
    if (settings.exactTotalsOffered || roundOff === 0 || !business?.roundToRupee) return;
    const stop = await confirm({
      title: t('pay.exactTitle'),
      body: t('pay.exactBody', { amount: formatMoney(Math.abs(roundOff)) }),
      yes: t('pay.exactYes'),
      no: t('pay.exactNo'),
    });
    await write(async (tx) => {
      await changeSettings(tx, { exactTotalsOffered: true });
      if (stop) await stopRounding(tx, businessId);
    });
  };
}
