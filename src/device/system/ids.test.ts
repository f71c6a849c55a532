import { version } from 'uuid';
import { newId } from './ids';

test('ids are distinct v7 UUIDs in order, within a millisecond and when the clock goes back', () => {
  const start = Date.now();
  const ids = [start, start + 1, start - 60_000].flatMap((now) => {
    jest.useFakeTimers({ now });
    return Array.from({ length: 300 }, newId);
  });
  jest.useRealTimers();
  expect(new Set(ids.map(version))).toEqual(new Set([7]));
  expect([...new Set(ids)].sort()).toEqual(ids);
  expect(parseInt(ids[0].replace('-', '').slice(0, 12), 16)).toBe(start);
});
