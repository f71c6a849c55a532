import { waitFor } from '@testing-library/react-native';
import { phone } from '@test/fakes/phone';
import { readProducts, workbook } from '@test/support/sheets';
import { launchShop, press, sees, tap } from '../app';

test('a workbook and a Unicode text file are imported, and the list is exported', async () => {
  await launchShop();
  await press('tab', 'Products');
  phone.document = {
    name: 'list',
    bytes: workbook({
      Items: [
        ['Item', 'Rate'],
        ['masala tea', 18],
        ['समोसा', 20],
      ],
    }),
  };
  await tap('Import products');
  await sees('New 1', 'Changed 1', 'समोसा');
  await tap('Import 2');
  await sees('Imported: 2');

  phone.document = { name: 'list.txt', bytes: Buffer.from('\ufeffनाम\tदाम\r\nकचौरी\t25', 'utf16le') };
  await tap('Import products', 'Import 1', 'More', 'Export products');
  await waitFor(() => expect(phone.sharedFiles[0]?.name).toBe('Tea Corner products.xlsx'));
  expect((await readProducts(phone.sharedFiles[0].bytes)).entries).toMatchObject([
    { name: 'masala tea', pricePaise: 1800, gstBp: 500 },
    { name: 'समोसा', pricePaise: 2000 },
    { name: 'कचौरी', pricePaise: 2500 },
  ]);
});
