// As much of Jest as the tests use. Matchers and mocks are Jest's own.
import './globals';
import { expect } from 'expect';
import { fn, ModuleMocker } from 'jest-mock';
import '../../support/seed-properties';
import { ask, NeedsNode } from './host';

const TIME_LIMIT_MS = 400_000;

const newGroup = (name: string) => ({
  name,
  members: [],
  beforeAll: [],
  beforeEach: [],
  afterEach: [],
  afterAll: [],
});
let group = newGroup('');

const withEach = (add) =>
  Object.assign(add, {
    each: (rows) => (name, body) =>
      rows.forEach((row, at) =>
        add(`${name} [${at}]`, () => (rows.every(Array.isArray) ? body(...row) : body(row))),
      ),
  });

function describe(name: string, body: () => void) {
  const outer = group;
  outer.members.push((group = newGroup(name)));
  body();
  group = outer;
}

const mocker = new ModuleMocker(globalThis);
const test = withEach((name, body) => group.members.push({ name, body }));

Object.assign(globalThis, {
  expect,
  test,
  it: test,
  describe: withEach(describe),
  ...Object.fromEntries(
    ['beforeAll', 'beforeEach', 'afterEach', 'afterAll'].map((when) => [
      when,
      (hook) => group[when].push(hook),
    ]),
  ),
  jest: {
    fn,
    spyOn: mocker.spyOn.bind(mocker),
    restoreAllMocks: () => mocker.restoreAllMocks(),
    useRealTimers() {},
    useFakeTimers() {
      throw new NeedsNode("Jest's clock");
    },
  },
});

async function attempt(name: string, work: () => unknown) {
  let timer;
  const limit = new Promise(
    (_, reject) => (timer = setTimeout(() => reject(new Error('Timed out')), TIME_LIMIT_MS)),
  );
  try {
    await Promise.race([work(), limit]);
    return { name, outcome: 'passed', message: '' };
  } catch (error) {
    if (error instanceof NeedsNode) return { name, outcome: 'needsNode', message: error.message };
    return { name, outcome: 'failed', message: String(error?.stack ?? error).slice(0, 1500) };
  } finally {
    clearTimeout(timer);
  }
}

async function inTurn(hooks) {
  for (const hook of hooks) await hook();
}

async function runGroup(own, outer, results) {
  const groups = [...outer, own];
  const nameOf = (name) => [...groups.map((each) => each.name), name].filter(Boolean).join(' › ');
  const ready = await attempt(nameOf('all its tests'), () => inTurn(own.beforeAll));
  if (ready.outcome !== 'passed') return void results.push(ready);
  for (const member of own.members) {
    if (member.members) {
      await runGroup(member, groups, results);
      continue;
    }
    const result = await attempt(nameOf(member.name), () =>
      inTurn([...groups.flatMap((each) => each.beforeEach), member.body]),
    );
    const tidied = await attempt(result.name, () =>
      inTurn(groups.flatMap((each) => each.afterEach).reverse()),
    );
    results.push(result.outcome === 'passed' ? tidied : result);
  }
  await inTurn(own.afterAll);
}

export function serve(files: Record<string, () => void>) {
  globalThis.runFile = async (file: string) => {
    group = newGroup('');
    const [loaded, results] = [await attempt('the whole file', files[file]), []];
    if (loaded.outcome === 'passed') await runGroup(group, [], results);
    else results.push(loaded);
    await ask('finished', results);
  };
}
