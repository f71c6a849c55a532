// The Customer sheet's form, and how what is typed in it becomes a known customer or a new one.
import { useRef, useState } from 'react';
import { getCustomer } from '@/data/parties/customers';
import { AppError } from '@/domain/base/errors';
import { stateOfGstin } from '@/domain/gst/gstin';
import {
  buyerFor,
  mayBeTypo,
  nameKey,
  NOBODY,
  withoutLeftovers,
  type ChosenBuyer,
  type Customer,
  type TypedBuyer,
} from '@/domain/parties/customer';
import { orderFor } from '@/domain/parties/terms';
import { buyerOf, type Draft, type Order } from '@/domain/sales/bill';
import { buyerForm, debtorForm, namedBuyerForm } from '@/domain/sales/bill-forms';
import { withRespelling } from '@/domain/sales/detail-changes';
import { rulesOf } from '@/domain/sales/kinds';
import { chosenPlace } from '@/domain/sales/place-of-supply';
import { useWhoIs } from '@/features/customers';
import { confirmBuyerGstin } from '@/features/shared/buyer-gstin';
import { t, type Translate } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { ask } from '@/ui/overlays/dialog';
import { useAction } from '@/ui/use-action';

/** A due needs the customer's name, and the law may need their address too. */
const FORMS = { optional: buyerForm, forDue: debtorForm, byLaw: namedBuyerForm };
export type Need = keyof typeof FORMS;

const CARRIED = ['customerPhone', 'customerGstin', 'customerAddress', 'placeOfSupply', 'sez'] as const;

/** The buyer, and the order as it stands for them. */
export type BuyerAnswer = ChosenBuyer & Order;

export function useBuyerForm(draft: Draft, need: Need, onDone: (buyer: BuyerAnswer) => void) {
  const business = useBusiness();
  const database = useDatabase();
  const { role } = rulesOf(draft);
  const whoIs = useWhoIs(role);
  const form = useSchemaForm(FORMS[need], {
    ...buyerOf(draft),
    placeOfSupply: draft.placeOfSupply,
    sez: draft.sez,
  });
  /** Whose details were last put in the form. They stay the buyer for as long as the name and phone stay theirs. */
  const [loaded, setLoaded] = useState<ChosenBuyer>(draft);
  /** Whether those details have been emptied from the form, because another name was typed. */
  const emptied = useRef(false);
  const gstinState = useRef(stateOfGstin(draft.customerGstin));

  function setEmptied(empty: boolean) {
    if (emptied.current === empty) return;
    emptied.current = empty;
    const [from, to] = empty ? [loaded, NOBODY] : [NOBODY, loaded];
    for (const field of CARRIED) if (form.getValues(field) === from[field]) form.setValue(field, to[field]);
    gstinState.current = stateOfGstin(form.getValues('customerGstin'));
  }

  /** Another name empties the earlier buyer's details, and going back to their name restores them. */
  function followName(typed: string) {
    if (loaded.customerName) setEmptied(!mayBeTypo(nameKey(typed), nameKey(loaded.customerName)));
  }

  /** A GSTIN of another state sets the place of supply afresh, and the owner may then change it. */
  function followGstin(typed: string) {
    const state = stateOfGstin(typed.trim());
    if (state !== gstinState.current) form.setValue('placeOfSupply', null);
    gstinState.current = state;
  }

  async function finish(buyer: TypedBuyer, customerId: string | null, remember = draft.remember) {
    const customer = customerId ? await database.read((db) => getCustomer(db, customerId)) : null;
    const [placeOfSupply, sez] = [chosenPlace(buyer, business), buyer.sez && buyer.customerGstin !== ''];
    onDone({ ...buyer, ...orderFor(draft, customer), customerId, remember, placeOfSupply, sez });
  }

  /** Finishes, unless the buyer needs an address or their GSTIN is to be corrected. Then the form takes them. */
  async function settleOn(buyer: TypedBuyer, customerId: string | null, typedGstin: string) {
    const isOwnGstin = buyer.customerGstin === business.gstin;
    const gstinStands =
      !isOwnGstin || (await confirmBuyerGstin(buyer.customerGstin, typedGstin, business, role));
    if (gstinStands && (need !== 'byLaw' || buyer.customerAddress)) return finish(buyer, customerId);
    setLoaded({ ...buyer, customerId });
    form.reset(buyer, { keepDefaultValues: true });
    emptied.current = false;
    gstinState.current = stateOfGstin(buyer.customerGstin);
    form.setFocus(gstinStands ? 'customerAddress' : 'customerGstin');
  }

  /** Whatever is in a form that was emptied has been typed for the new name. */
  const earlier = (): ChosenBuyer =>
    emptied.current ? { ...NOBODY, customerId: loaded.customerId } : loaded;

  const pick = useAction((customer: Customer) => {
    const typed = buyerForm.safeParse(form.getValues()).data;
    return settleOn(buyerFor(customer, earlier(), typed), customer.id, '');
  });

  const submit = useSubmit(form, async (typed) => {
    const { customerName: name, customerPhone, customerGstin } = typed;
    if (!(await confirmBuyerGstin(customerGstin, draft.customerGstin, business, role)))
      return form.setFocus('customerGstin');
    const { customerId: id, customerName: before } = loaded;
    const sameName = nameKey(name) === nameKey(before);
    if (id && sameName && (!customerPhone || customerPhone === loaded.customerPhone))
      return finish(typed, id);

    const hasDetails =
      id !== null || CARRIED.some((field) => loaded[field] && loaded[field] === typed[field]);
    const nearMiss = before !== '' && !sameName && !emptied.current && hasDetails;
    const answer = nearMiss && (await askIfRespelled(before, name));
    if (answer === null) return;
    if (answer === 'same' && id) {
      const customer = await database.read((db) => getCustomer(db, id));
      return finish(typed, id, withRespelling(loaded, customer, name));
    }

    const buyer = answer === 'other' ? withoutLeftovers(typed, loaded) : typed;
    const phone = buyer.customerPhone;
    const person = name || phone ? await whoIs({ name, phone }, answer === 'other' ? id : null) : 'new';
    if (person === 'new') {
      // A namesake of the customer who was in the form keeps nothing of theirs either.
      const fresh = id && sameName ? withoutLeftovers(buyer, loaded) : buyer;
      await settleOn(fresh, null, customerGstin);
    } else if (person && (await meansTheirGstin(person, buyer, wordsFor(role))))
      await settleOn(buyerFor(person, earlier(), buyer), person.id, customerGstin);
  });

  const remove = () => finish(NOBODY, null);
  return { form, loadedId: loaded.customerId, followName, followGstin, pick, submit, remove };
}

/** Rajesh typed over Ramesh may be the right spelling, or the next customer. */
function askIfRespelled(before: string, name: string) {
  return ask({
    title: t('customers.respelledTitle', { name, before }),
    choices: [
      { answer: 'same', label: t('customers.respelled') },
      { answer: 'other', label: t('customers.someoneElse') },
    ],
  });
}

/** A name alone must not put a namesake's GSTIN, and perhaps their state's tax, on the bill. */
async function meansTheirGstin(
  { name, phone, gstin }: Customer,
  typed: TypedBuyer,
  words: Translate,
): Promise<boolean> {
  if (!gstin || typed.customerGstin || (phone && phone === typed.customerPhone)) return true;
  const answer = await ask({
    title: words('customers.sameTitle'),
    body: words('customers.hasGstin', { name, gstin }),
    choices: [
      { answer: 'same', label: t('customers.use', { name }) },
      { answer: 'other', label: words('customers.someoneNew'), kind: 'outlined' },
    ],
  });
  if (answer === 'other') throw new AppError('customerKnown', { field: 'customerName', params: { name } });
  return answer === 'same';
}
