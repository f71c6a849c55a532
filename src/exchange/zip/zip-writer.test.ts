// The writer leans on fflate beyond its documentation. See docs/libraries.md.
import { strToU8 } from 'fflate';
import { crc32, zipWriter } from './zip-writer';

test('the checksum is the standard CRC-32', () => {
  expect(crc32(strToU8('123456789'))).toBe(0xcbf43926);
  expect(crc32(new Uint8Array())).toBe(0);
});

test('an entry is written before `add` returns', () => {
  const chunks: Uint8Array[] = [];
  zipWriter((chunk) => void chunks.push(chunk), 0).add('bills.json', '[]');
  expect(Buffer.concat(chunks).includes('bills.json')).toBe(true);
});

test('a failed write reaches the caller as it was, and nothing more is written', () => {
  const full = new Error('No room');
  const write = jest.fn(() => {
    throw full;
  });
  expect(() => zipWriter(write, 0).add('bills.json', '[]')).toThrow(full);
  expect(write).toHaveBeenCalledTimes(1);
});
