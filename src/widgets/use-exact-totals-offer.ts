import { stopRounding } from '@/data/companies';
import { changeSettings } from '@/data/settings';
import type { Bill } from '@/domain/bill';
import { formatMoney } from '@/domain/format';
import { t } from '@/i18n';
import { useShop } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/dialog';

/** Call it with a bill that went on a tab. The first that was rounded brings the offer to stop rounding. */
export function useExactTotalsOffer(): (bill: Pick<Bill, 'companyId' | 'roundOff'>) => Promise<void> {
  const { settings, company } = useShop();
  const write = useWrite();
  return async ({ companyId, roundOff }) => {
    if (settings.exactTotalsOffered || roundOff === 0 || !company?.roundToRupee) return;
    const stop = await confirm({
      title: t('pay.exactTitle'),
      body: t('pay.exactBody', { amount: formatMoney(Math.abs(roundOff)) }),
      yes: t('pay.exactYes'),
      no: t('pay.exactNo'),
    });
    await write(async (tx) => {
      await changeSettings(tx, { exactTotalsOffered: true });
      if (stop) await stopRounding(tx, companyId);
    });
  };
}
