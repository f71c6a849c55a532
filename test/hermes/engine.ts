// One Hermes process. Its prompt is the only way in, so it prints each request and is typed the answer. That lets it
// use real SQLite, which runs here.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { openNodeDriver } from '../support/node-driver';

/** Hermes reads its input as UTF-8, in which half of a surrogate pair cannot be written. */
const literal = (value: unknown) =>
  JSON.stringify(value ?? null).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export function startEngine(program: string, code: string, cases: Record<string, string>) {
  const flags = ['-O', '-optimized-eval', '-w', '-prompt=', '-prompt2='];
  const hermes = spawn(program, flags, { stdio: ['pipe', 'pipe', 'inherit'] });
  const type = (call: string, ...values: unknown[]) =>
    hermes.stdin.writable && hermes.stdin.write(`void ${call}(${values.map(literal)})\n`);
  const drivers = new Map();
  let running: { resolve(results): void; reject(error): void } | undefined;

  const answers = {
    sleep,
    finished: (results) => running!.resolve(results),
    open: (id) => void drivers.set(id, openNodeDriver()),
    openSide: async (id, name, sideId) => void drivers.set(sideId, await drivers.get(id).openSide(name)),
    copyTo: (id, targetId) => drivers.get(id).copyTo(drivers.get(targetId)),
    driver: (id, method, ...values) => drivers.get(id)[method](...values),
  };

  createInterface({ input: hermes.stdout }).on('line', async (line) => {
    if (line.startsWith('Uncaught')) running?.reject(new Error(line));
    if (!line.startsWith('@')) return void (line !== 'undefined' && console.log(line));
    const [ticket, name, ...values] = JSON.parse(line.slice(1));
    try {
      type('answer', ticket, JSON.stringify({ value: await answers[name](...values) }));
    } catch (error) {
      type('answer', ticket, JSON.stringify({ failure: error.message }));
    }
  });
  hermes.on('exit', (status, signal) => running?.reject(new Error(`Hermes ended (${signal ?? status})`)));

  type('(0, eval)', code);
  type('((cases) => (globalThis.testCases = cases))', cases);
  return {
    runFile: (file: string) =>
      new Promise<{ name: string; outcome: string; message: string }[]>((resolve, reject) => {
        running = { resolve, reject };
        drivers.clear();
        type('runFile', file);
      }),
    stop: () => void hermes.stdin.end(),
  };
}
