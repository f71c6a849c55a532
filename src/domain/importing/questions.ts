// Where a file can be read in more than one way, the owner is shown each way with an example, and chooses.
import { formatMoneyShort } from '@/domain/base/format';

/** What each question can be answered with. A number is a column. */
interface AnswersTo {
  name: number;
  price: number;
  howMany: number;
  paidForOne: number;
  supplierDiscount: 'percentOff' | 'rupeesOff';
  opening: number | 'noBalance';
  quantity: 'isStock' | 'isSize' | 'leaveOut';
  dots: 'decimal' | 'thousands';
  commas: 'decimal' | 'thousands';
  variant: number | 'leaveRepeatsOut';
  lastRow: 'isTotal' | 'isEntry';
  discount: 'percentOff' | 'rupeesOff' | 'alreadyOff';
  paid: 'paidCounted' | 'paidToSubtract';
  total: 'totalIncludes' | 'totalAdds';
  repeats: 'addUp' | 'lastOnly';
  nameless: 'ofNameAbove' | 'leaveOut';
  whoOwes: 'theyOwe' | 'youOwe';
  zeros: 'notKept' | 'noneLeft';
  costGst: 'withGst' | 'withoutGst';
  stock: WhoseFigures;
  cost: WhoseFigures;
  archived: 'stayArchived' | 'bringBack';
}

export type WhoseFigures = 'theApps' | 'onlyEdited' | 'theFiles';
export type Topic = keyof AnswersTo;
export type Answers = Partial<AnswersTo>;

export interface Reading<Of extends Topic = Topic> {
  answer: AnswersTo[Of];
  /** Names the column, where the answer is one. */
  heading?: string;
  example: string;
}

interface Asking<Of extends Topic> {
  /** What the question is about: a heading, a cell or a name. */
  about?: string;
  count?: number;
  readings: Reading<Of>[];
  /** Stands until the owner chooses. A question has none if a wrong guess could cost money. */
  usual?: AnswersTo[Of];
}

export interface Question extends Omit<Asking<Topic>, 'usual'> {
  topic: Topic;
  /** Null while it is open. Nothing is imported until it is answered. */
  answer: AnswersTo[Topic] | null;
}

/** Gives the answer, or null. A question is asked once for the whole file, with the first example that is met. */
export type Ask = <Of extends Topic>(topic: Of, asking: () => Asking<Of>) => AnswersTo[Of] | null;

export function newAsker(answers: Answers): { ask: Ask; questions: Question[] } {
  const questions: Question[] = [];
  const ask: Ask = <Of extends Topic>(topic: Of, asking: () => Asking<Of>) => {
    const asked = questions.find((question) => question.topic === topic);
    if (asked) return asked.answer as AnswersTo[Of] | null;
    const { usual, ...question } = asking();
    const answer = question.readings.find((one) => one.answer === answers[topic])?.answer ?? usual ?? null;
    questions.push({ ...question, topic, answer });
    return answer;
  };
  return { ask, questions };
}

export const isOpen = ({ answer }: Question): boolean => answer === null;

export const moneyExample = (name: string, paise: number): string => `${name}: ${formatMoneyShort(paise)}`;
