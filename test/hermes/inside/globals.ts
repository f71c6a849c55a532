// What React Native and Expo add to Hermes before the app starts, from their own code where that needs no phone.
import { ask } from './host';

const timers = new Set<number>();
let started = 0;

const timer =
  (repeats: boolean) =>
  (work, delay = 0, ...values) => {
    const id = ++started;
    timers.add(id);
    const wait = () =>
      ask('sleep', delay).then(() => {
        if (!timers.has(id)) return;
        if (repeats) void wait();
        else timers.delete(id);
        work(...values);
      });
    void wait();
    return id;
  };
const clear = (id: number) => void timers.delete(id);

Object.assign(globalThis, {
  // The timers of Hermes's prompt ignore the delay.
  setTimeout: timer(false),
  setInterval: timer(true),
  clearTimeout: clear,
  clearInterval: clear,
  // A phone's has no PluralRules, and the app must use none of the rest, which varies with the phone.
  Intl: {},
  queueMicrotask: (work) => globalThis.HermesInternal.enqueueJob(work),
  setImmediate: (work) => queueMicrotask(work),
  performance: { now: Date.now },
});
Object.assign(console, { warn: console.log, error: console.log, assert() {} });
// package.json does not name these packages, so that they stay the versions that React Native and Expo use.
Object.assign(globalThis, require('expo/src/winter/TextDecoder'));
Object.assign(globalThis, require('abort-controller/dist/abort-controller'), require('expo/src/winter/url'), {
  structuredClone: require('@ungap/structured-clone').default,
});
