import { formatPercent, formatPhone } from '@/domain/base/format';
import { groupsOf } from '@/domain/base/groups';
import type { Draft } from '@/domain/sales/bill';
import { changeKey, isOpenQuestion, type DetailChange } from '@/domain/sales/detail-changes';
import { t } from '@/i18n';
import { ask } from '@/ui/overlays/dialog';

type Answers = Pick<Draft, 'remember'>;

function changeWords({ field, from, to }: DetailChange): string {
  const shown = (value: string) =>
    field === 'phone' ? formatPhone(value) : field === 'gstBp' ? formatPercent(Number(value)) : value;
  const words = { detail: t(`customers.detail.${field}`), from: shown(from), to: shown(to) };
  return t(to ? 'customers.changed' : 'customers.leftOff', words);
}

/**
 * Asks, once for each customer or product, whether a changed detail is a correction or is meant for this bill alone.
 * Gives the `earlier` answers with the new ones, or null if the owner backs out.
 */
export async function askToRemember(changes: DetailChange[], earlier: Answers = {}): Promise<Answers | null> {
  const remember = { ...earlier.remember };
  const open = changes.filter((change) => isOpenQuestion(change, earlier));
  for (const group of groupsOf(open, ({ subject }) => subject.id)) {
    const answer = await ask({
      title: t('customers.rememberTitle', { name: group[0].subject.name }),
      body: [...new Set(group.map(changeWords))].join('\n\n'),
      choices: [
        { answer: 'always', label: t('customers.rememberIt') },
        { answer: 'once', label: t('customers.onlyHere') },
      ],
    });
    if (!answer) return null;
    for (const change of group) remember[changeKey(change)] = answer === 'always';
  }
  return { remember };
}
