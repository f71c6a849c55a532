import { formatMoneyShort } from '@/domain/base/format';
import { Overpaid, type GiveBack } from '@/domain/money/overpayment';
import { t } from '@/i18n';
import { ask } from '@/ui/overlays/dialog';

/**
 * Runs a write that may leave a bill overpaid. If it does, the write has rolled back and named the excess:
 * the owner says where that goes, and it runs again. False if they back out.
 */
export async function withGiveBack(write: (how: GiveBack | null) => Promise<unknown>): Promise<boolean> {
  try {
    await write(null);
    return true;
  } catch (error) {
    if (!(error instanceof Overpaid)) throw error;
    const how = await ask<GiveBack | 'back'>({
      title: t('pay.giveBackTitle', { amount: formatMoneyShort(error.overpayment.paise) }),
      body: t('pay.giveBackBody'),
      choices: [
        { answer: 'cash', label: t('pay.backInCash'), kind: 'tinted' },
        { answer: 'upi', label: t('pay.backByUpi') },
        ...(error.overpayment.customer
          ? [{ answer: 'advance', label: t('pay.keepAsAdvance') } as const]
          : []),
        { answer: 'back', label: t('pay.notNow'), kind: 'plain' },
      ],
    });
    if (how === null || how === 'back') return false;
    await write(how);
    return true;
  }
}
