// A round of messages, one to each customer. Only its ticks are stored: who is in it follows from the books.
import { addDays, type Day, type Period } from '@/domain/base/dates';

export type Round = { what: 'statements'; period: Period } | { what: 'reminders' | 'bills' };

/** The app cannot tell whether a message was sent, only that it was opened in WhatsApp. */
export const TURN_STATES = ['waiting', 'opened', 'skipped'] as const;
export type TurnState = (typeof TURN_STATES)[number];

/** One customer's place in a round. */
export interface Turn {
  /** The customer's, or in a round of bills the bill's. */
  id: string;
  name: string;
  paise: number;
  state: TurnState;
}

const DAYS_A_ROUND_TAKES = 5;

/** The first day whose ticks belong to a round that may still be going on. */
export const roundStart = (today: Day): Day => addDays(today, -DAYS_A_ROUND_TAKES);

/** A reminder is sent again some days on, and so is a statement of a period that had not ended. */
export function tickHolds(round: Round, tickedOn: Day, today: Day): boolean {
  const isFinal = round.what === 'bills' || (round.what === 'statements' && tickedOn >= round.period.to);
  return isFinal || (tickedOn >= roundStart(today) && tickedOn <= today);
}
