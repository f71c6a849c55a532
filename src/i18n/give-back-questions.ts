// The words of the questions about money that a bill no longer needs.
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import type { Entry } from '@/domain/money/entry';
import type { GiveBack, Overpayment } from '@/domain/money/overpayment';
import { METHODS, type Method } from '@/domain/money/payments';
import type { Role } from '@/domain/parties/role';
import { wordsFor } from './roles';
import { t } from '.';

const byMethods = (methods: Method[]) =>
  methods.map((method) => t(`giveBack.by.${method}`)).join(t('giveBack.and'));

const refundBy = (method: Method, role: Role) => ({
  answer: method,
  label: wordsFor(role)('giveBack.refund', { how: byMethods([method]) }),
});

const back = () => ({ answer: 'back', label: t('common.back'), kind: 'plain' }) as const;

/** A bill that was paid from an opening advance came by no method. */
const likelyMethods = ({ methods }: Overpayment): Method[] => (methods.length > 0 ? methods : ['cash']);

function duesWords({ customer, paise, role }: Overpayment): string | null {
  const t = wordsFor(role);
  if (!customer?.otherDues) return null;
  const words = { name: customer.name, amount: formatMoneyShort(customer.otherDues) };
  return customer.otherDues >= paise
    ? t('giveBack.owes', words)
    : t('giveBack.owesLess', { ...words, rest: formatMoneyShort(paise - customer.otherDues) });
}

export function overpaymentQuestion(billNumber: string | null, overpayment: Overpayment) {
  const { paise, payable, methods, customer, mayBeNeverPaid, role } = overpayment;
  const t = wordsFor(role);
  const amount = formatMoneyShort(payable);
  const choices: { answer: GiveBack | 'anotherWay'; label: string }[] = [];
  if (customer) {
    const label = t(customer.otherDues > 0 ? 'giveBack.setAgainstDues' : 'giveBack.keepAsAdvance');
    choices.push({ answer: 'advance', label });
  }
  choices.push(...likelyMethods(overpayment).map((method) => refundBy(method, role)));
  if (methods.length < METHODS.length)
    choices.push({ answer: 'anotherWay', label: t('giveBack.anotherWay') });
  if (mayBeNeverPaid) {
    const label = payable > 0 ? t('giveBack.onlyPaid', { amount }) : t('giveBack.neverPaid');
    choices.push({ answer: 'neverPaid', label });
  }
  const facts = [
    methods.length > 0 && t('giveBack.paidBy', { how: byMethods(methods) }),
    payable > 0 && t('giveBack.nowComesTo', { amount }),
    duesWords(overpayment),
  ];
  return {
    title: t('giveBack.title', { number: billNumber, amount: formatMoneyShort(paise) }),
    body: facts.filter(Boolean).join(' '),
    choices: [...choices, back()],
  };
}

export function anotherWayQuestion(overpayment: Overpayment) {
  const { role } = overpayment;
  const others = METHODS.filter((method) => !likelyMethods(overpayment).includes(method));
  return {
    title: wordsFor(role)('giveBack.whichWay', { amount: formatMoneyShort(overpayment.paise) }),
    choices: [...others.map((method) => ({ ...refundBy(method, role), kind: 'tinted' as const })), back()],
  };
}

export function wentBackQuestion(
  noteNumber: string | null,
  refunds: Pick<Entry, 'amount' | 'method'>[],
  role: Role,
) {
  const t = wordsFor(role);
  const methods = METHODS.filter((method) => refunds.some((refund) => refund.method === method));
  return {
    title: t('giveBack.wentBackTitle', { amount: formatMoneyShort(sumOf(refunds, ({ amount }) => -amount)) }),
    body: t('giveBack.wentBackBody', { number: noteNumber, how: byMethods(methods) }),
    choices: [
      { answer: 'no', label: t('giveBack.neverWentBack'), kind: 'tinted' } as const,
      { answer: 'yes', label: t('giveBack.wentBack') } as const,
      back(),
    ],
  };
}
