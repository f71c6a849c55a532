import fc from 'fast-check';
import { safeFileName } from './file-name';

test.each([
  ['TC/27\\0001', 'TC-27-0001'],
  ['../../Ram’s: "bill"?', 'Rams bill'],
  ['शर्मा किराना', 'शर्मा किराना'],
  ['bill\u202Efdp.exe', 'billfdp exe'],
  ['...', 'document'],
])('%j is saved as %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('the longest name, with its extension, fits in a file system’s 255 bytes', () => {
  expect(Buffer.byteLength(`${safeFileName('𠮷'.repeat(300))}.json`)).toBeLessThanOrEqual(255);
});

test('no name is empty, hidden, an option or a path', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (name) => {
      expect(safeFileName(name)).not.toMatch(/^$|^[ -]|[./\\:*?"<>|%#\p{C}]/u);
    }),
  );
});
