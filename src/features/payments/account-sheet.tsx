// Money that is paid, given back or let go on a customer's or a supplier's account, rather than on one bill.
import { useState } from 'react';
import { receivePayment, refundAdvance, settleForLess } from '@/data/money/receipts';
import { formatMoneyShort } from '@/domain/base/format';
import { isSmallRest } from '@/domain/money/payment-forms';
import type { Customer } from '@/domain/parties/customer';
import { wordsFor } from '@/i18n/roles';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Switch } from '@/ui/forms/choice';
import { present, type Answers } from '@/ui/overlays/present';
import { methodActions, MoneySheet } from './money-sheet';

const SHEETS = { receive: ReceiveSheet, refund: RefundSheet, settle: SettleSheet };

export type AccountAction = keyof typeof SHEETS;

/** Resolves to the id of the entry that was recorded, or to null. */
export function recordOnAccount(action: AccountAction, customer: Customer): Promise<string | null> {
  const Contents = SHEETS[action];
  return present<string>((onDone) => <Contents customer={customer} onDone={onDone} />);
}

type Props = { customer: Customer } & Answers<string>;

function ReceiveSheet({ customer: { id: partyId, balance, role }, onDone }: Props) {
  const t = wordsFor(role);
  const [write, today] = [useWrite(), useToday()];
  const [settles, setSettles] = useState(false);
  const leavesSmallRest = (amount: number) => isSmallRest(balance - amount, balance);

  function outcome(amount: number | null): string | undefined {
    if (amount === null) return undefined;
    if (amount === balance || (settles && leavesSmallRest(amount))) return t('customers.allSettled');
    return t(amount < balance ? 'customers.stillDue' : 'customers.staysAsAdvance', {
      amount: formatMoneyShort(Math.abs(balance - amount)),
    });
  }

  return (
    <MoneySheet
      title={t('customers.receive')}
      suggested={balance > 0 ? balance : null}
      day={today}
      actions={methodActions()}
      hint={outcome}
      underAmount={(amount) =>
        amount !== null &&
        leavesSmallRest(amount) && (
          <Switch
            label={t('customers.settleRest', { amount: formatMoneyShort(balance - amount) })}
            value={settles}
            onChange={setSettles}
          />
        )
      }
      onSubmit={async (money, method) => {
        const settleRest = settles && leavesSmallRest(money.amount);
        await write((tx, moment) => receivePayment(tx, { ...money, partyId, method, settleRest }, moment));
        onDone(money.id);
      }}
      onClose={() => onDone(null)}
    />
  );
}

function RefundSheet({ customer: { id: partyId, balance, role }, onDone }: Props) {
  const t = wordsFor(role);
  const [write, today] = [useWrite(), useToday()];
  return (
    <MoneySheet
      title={t('customers.refund')}
      suggested={-balance}
      day={today}
      actions={methodActions()}
      onSubmit={async (money, method) => {
        await write((tx, moment) => refundAdvance(tx, { ...money, partyId, method }, moment));
        onDone(money.id);
      }}
      onClose={() => onDone(null)}
    />
  );
}

function SettleSheet({ customer: { id: partyId, balance, role }, onDone }: Props) {
  const t = wordsFor(role);
  const [write, today] = [useWrite(), useToday()];
  return (
    <MoneySheet
      title={t('customers.settle')}
      suggested={isSmallRest(balance, balance) ? balance : null}
      day={today}
      actions={[{ value: 'settle', label: t('customers.settleIt'), kind: 'main' }]}
      hint={() => t('customers.settleWhy')}
      onSubmit={async (money) => {
        await write((tx, moment) => settleForLess(tx, { ...money, partyId }, moment));
        onDone(money.id);
      }}
      onClose={() => onDone(null)}
    />
  );
}
