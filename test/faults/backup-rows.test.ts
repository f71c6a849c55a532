// A changed byte fails a checksum. These backups have correct checksums, and reach the code behind them.
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { BACKUP_REFUSALS } from '@/domain/base/errors';
import { MANIFEST } from '@/exchange/backup/format';
import { exported, newPhone, restore, rewritten } from '@test/support/backups';
import { liveShopDays } from '@test/support/shop-days';

const odd = fc.oneof(
  fc.constantFrom(null, '', -1, 0, 0.5, 1e300, 2 ** 53, true, 'null', '{}', '[]', '2027-02-30', '\0', [], {
    image: 1,
  }),
  fc.jsonValue({ maxDepth: 1 }),
);

test('with any value of any row replaced, a backup is refused with a cause, or restores and exports again', async () => {
  const { shop } = await liveShopDays(1, 25);
  const zip = await exported(shop.database);
  const cells = JSON.parse(strFromU8(unzipSync(zip)[MANIFEST]))
    .tables.filter(({ rows }) => rows > 0)
    .flatMap(({ name, columns }) => columns.map((column) => [name, column]));
  const outcomes = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...cells)),
      fc.nat(),
      odd,
      async ([table, column], at, value) => {
        const changed = rewritten(zip, table, (rows) =>
          rows.map((row, index) => (index === at % rows.length ? { ...row, [column]: value } : row)),
        );
        const phone = await newPhone();
        const outcome = await restore(phone, changed).then(
          () => exported(phone).then(() => 'restored'),
          (error) => error.code ?? error,
        );
        await phone.close();
        outcomes.add(outcome);
        expect(['restored', ...BACKUP_REFUSALS]).toContain(outcome);
      },
    ),
    { numRuns: 100 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['restored', 'backupInvalid']));
}, 120_000);

test.each(['2027-02-30', 'tc', 'A B'])('a backup with the prefix %s is refused', async (billPrefix) => {
  const { shop } = await liveShopDays(1, 2);
  const changed = rewritten(await exported(shop.database), 'companies', (rows) =>
    rows.map((row) => ({ ...row, billPrefix })),
  );
  await expect(restore(await newPhone(), changed)).rejects.toMatchObject({ code: 'backupInvalid' });
});
