import { phone } from '@test/fakes/phone';
import { pickFile, saveFile } from './files';

const ZIP = { fileName: '../Tea Corner', extension: 'zip', mimeType: 'application/zip', title: 'Backup' };

test('a file written in pieces is shared whole, under a safe name', async () => {
  const file = await saveFile(ZIP, (write) => [[1, 2], [3]].forEach((part) => write(Uint8Array.from(part))));
  expect(phone.sharedFiles).toEqual([]);
  await file.handOver();
  expect(phone.sharedFiles).toMatchObject([
    { name: 'Tea Corner.zip', mimeType: 'application/zip', bytes: Buffer.from([1, 2, 3]) },
  ]);
  expect(phone.openFiles).toBe(0);
});

test('a phone that fills up midway says so, and keeps no part of the file', async () => {
  const saving = saveFile(ZIP, (write) => {
    write(Uint8Array.of(1));
    phone.diskFull = true;
    write(Uint8Array.of(2));
  });
  await expect(saving).rejects.toMatchObject({ code: 'fileNotWritten' });
  expect([phone.files.size, phone.openFiles]).toEqual([0, 0]);
});

test('a picked file is read by ranges, and its copy goes when the next is picked', async () => {
  phone.document = { name: 'चाय.csv', bytes: Buffer.from('abcdef') };
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'चाय.csv', size: 6 });
  expect(Buffer.from(await file.read(4, 10)).toString()).toBe('ef');
  expect(Buffer.from(await file.read(1, 2)).toString()).toBe('bc');
  phone.document = null;
  expect(await pickFile()).toBeNull();
  expect([phone.files.size, phone.openFiles]).toEqual([0, 0]);
  await expect(file.read(0, 1)).rejects.toMatchObject({ code: 'fileNotRead' });
});
