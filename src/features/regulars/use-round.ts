import { useEffect, useState } from 'react';
import { listTurns, skipWaitingBills, tick, untick } from '@/data/regulars/rounds';
import type { Round, TurnState } from '@/domain/regulars/round';
import { prepareWhenStill, sendPdf } from '@/features/shared/use-pdf';
import { textToWhatsApp, wholeTextToWhatsApp } from '@/features/shared/whatsapp';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { useAction } from '@/ui/use-action';
import { readMessage } from './read-message';

/** A round's turns, and the one in hand: the first that waits, unless the owner has picked another. */
export function useRound(round: Round) {
  const [business, today, write] = [useBusiness(), useToday(), useWrite()];
  const [picked, pick] = useState<string | null>(null);
  // The message is read before the tap, since a browser opens WhatsApp only straight from one.
  const read = useRead(['round', business, round, picked, today], async (db) => {
    const turns = await listTurns(db, business.id, round, today);
    const turn = turns.find(({ id }) => id === picked) ?? turns.find(({ state }) => state === 'waiting');
    const inHand = turn && { turn, message: await readMessage(db, business, round, turn.id, today) };
    return { round, turns, inHand };
  });
  const shown = read.data;
  const pdf = shown?.inHand?.message.pdf;
  // An owner who is sending texts is spared the making of a PDF for each customer.
  const [sendsTexts, setSendsTexts] = useState(false);
  useEffect(() => (pdf && !sendsTexts ? prepareWhenStill(pdf) : undefined), [pdf, sendsTexts]);

  /** One action for the three buttons, so that no two of them run at once. */
  const finishTurn = useAction(async (how: 'text' | 'pdf' | 'skip') => {
    if (!shown?.inHand) return;
    const { turn, message } = shown.inHand;
    const asPdf = async () => !pdf || sendPdf(pdf());
    const asText = () =>
      pdf
        ? wholeTextToWhatsApp(message.text, message.phone, asPdf)
        : textToWhatsApp(message.text, message.phone);
    if (how !== 'skip') setSendsTexts(how === 'text');
    if (how === 'pdf' && !(await asPdf())) return;
    if (how === 'text' && !(await asText())) return;
    const state = how === 'skip' && turn.state !== 'opened' ? 'skipped' : 'opened';
    await write((tx) => tick(tx, business.id, shown.round, { id: turn.id, state }, today));
    pick(null);
  });

  const reopen = useAction((state: TurnState) => write((tx) => untick(tx, business.id, round, state)));
  const skipBills = useAction(async () => {
    await write((tx) => skipWaitingBills(tx, business.id));
    pick(null);
  });
  return { read, pick, finishTurn, reopen, skipBills };
}
