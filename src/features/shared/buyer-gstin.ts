import type { Business } from '@/domain/business/business';
import type { Role } from '@/domain/parties/role';
import { wordsFor } from '@/i18n/roles';
import { confirmGstin } from '@/ui/forms/form';
import { ask } from '@/ui/overlays/dialog';

/**
 * Asks about a customer's GSTIN that looks mistyped or is the business's own, unless it is the same as `before`.
 * False if the owner wants to correct it.
 */
export async function confirmBuyerGstin(
  gstin: string,
  before: string,
  seller: Business,
  role: Role = 'customer',
): Promise<boolean> {
  const t = wordsFor(role);
  if (!gstin || gstin === before || gstin !== seller.gstin) return confirmGstin(gstin, before);
  const answer = await ask({
    title: t('customers.ownGstinTitle'),
    body: t('customers.ownGstinBody', { gstin, name: seller.name }),
    choices: [
      { answer: 'correct', label: t('common.correctIt') },
      { answer: 'keep', label: t('common.keepGstin') },
    ],
  });
  return answer === 'keep';
}
