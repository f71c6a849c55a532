// Requests to the Node process that started Hermes.
const waiting = new Map();
let tickets = 0;

export function ask(name: string, ...values: unknown[]): Promise<any> {
  return new Promise((resolve, reject) => {
    waiting.set(++tickets, { resolve, reject });
    globalThis.print(`@${JSON.stringify([tickets, name, ...values])}`);
  });
}

globalThis.answer = (ticket: number, json: string) => {
  const [{ resolve, reject }, { value, failure }] = [waiting.get(ticket), JSON.parse(json)];
  waiting.delete(ticket);
  if (failure === undefined) resolve(value);
  else reject(new Error(failure));
};

/** Ends a test as not run. */
export class NeedsNode extends Error {}
