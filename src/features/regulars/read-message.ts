import { getArtwork, getPayee } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { listUnmarked } from '@/data/parties/accounts';
import { getCustomer } from '@/data/parties/customers';
import { listDatedDues } from '@/data/parties/due-dates';
import { readStatement } from '@/data/parties/statement';
import { getBill } from '@/data/sales/bills';
import type { PdfDocument } from '@/device/print/pdf-document';
import { billHtml } from '@/documents/html/bill-html';
import { statementHtml } from '@/documents/html/statement-html';
import { billText } from '@/documents/text/bill-text';
import { reminderText } from '@/documents/text/reminder-text';
import { statementText } from '@/documents/text/statement-text';
import { billView } from '@/documents/views/bill-view';
import { statementView } from '@/documents/views/statement-view';
import type { Day } from '@/domain/base/dates';
import type { Business } from '@/domain/business/business';
import { upToToday } from '@/domain/parties/account';
import { phoneFor } from '@/domain/parties/customer';
import type { Round } from '@/domain/regulars/round';
import { overdueOf } from '@/domain/sales/due-date';
import { orderWords } from '@/features/shared/order-words';

export interface TurnMessage {
  phone: string;
  text: string;
  /** A few lines for the owner, to see what is going. */
  gist: string[];
  /** Null for a reminder. */
  pdf: (() => PdfDocument) | null;
  unmarked: Awaited<ReturnType<typeof listUnmarked>>;
}

/** What goes to one customer. `id` is their turn's. */
export async function readMessage(
  db: Db,
  business: Business,
  round: Round,
  id: string,
  today: Day,
): Promise<TurnMessage> {
  const payee = await getPayee(db, business.id);
  if (round.what === 'bills') {
    const bill = await getBill(db, id);
    const view = billView(bill, payee, await getArtwork(db, bill.seller));
    return {
      phone: phoneFor(bill, await getCustomer(db, found(bill.customerId ?? undefined))),
      text: billText(view),
      gist: [bill.number, orderWords(bill)],
      pdf: () => ({ html: billHtml(view), fileName: view.fileName, title: `${view.title} ${view.number}` }),
      unmarked: [],
    };
  }
  const customer = await getCustomer(db, id);
  const { phone } = customer;
  const unmarked = await listUnmarked(db, id);
  if (round.what !== 'statements') {
    const text = reminderText(customer, business, overdueOf(await listDatedDues(db, id), today));
    return { phone, text, gist: text.split('\n', 1), pdf: null, unmarked };
  }
  const statement = await readStatement(db, customer, upToToday(round.period, today));
  const view = statementView(statement, customer, business, payee);
  return {
    phone,
    text: statementText(view),
    gist: view.had?.lines ?? [],
    pdf: () => ({ html: statementHtml(view), fileName: view.fileName, title: view.title }),
    unmarked: unmarked.filter(({ date }) => date <= round.period.to),
  };
}
