// Takes the place of test/support/node-driver.
import { ask, NeedsNode } from './host';

let opened = 0;

function driverOf(id: number) {
  const passOn =
    (method) =>
    (...values) =>
      ask('driver', id, method, ...values);
  return {
    id,
    query: passOn('query'),
    execute: passOn('execute'),
    deleteSide: passOn('deleteSide'),
    close: passOn('close'),
    copyTo: (target) => ask('copyTo', id, target.id),
    async openSide(name) {
      const side = ++opened;
      await ask('openSide', id, name, side);
      return driverOf(side);
    },
  };
}

export function openNodeDriver(path?: string) {
  if (path) throw new NeedsNode('a database on disk');
  void ask('open', ++opened);
  return driverOf(opened);
}
