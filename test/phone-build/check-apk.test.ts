// The printouts here are written in the form that apksigner and aapt2 use. Neither program has been run.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { root } from './autolinking';

const asksFor = (name: string) => `uses-permission: name='${name}'\n`;
const allowed = readFileSync(path.join(root, '.github/apk-permissions.txt'), 'utf8').trim().split('\n');
const OWN = 'app.paperlessbilling.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION';
const GOOD = {
  signers: 'Signer #1 certificate DN: CN=Tea Corner\n',
  permissions: `package: app.paperlessbilling\npermission: ${OWN}\n${[OWN, ...allowed].map(asksFor).join('')}`,
  manifest: '  A: http://schemas.android.com/apk/res/android:allowBackup(0x01010280)=false\n',
};

function check(changes: Partial<typeof GOOD>) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'check-apk-'));
  for (const [name, text] of Object.entries({ ...GOOD, ...changes }))
    writeFileSync(path.join(cwd, name), text);
  const script = path.join(root, '.github/check-apk.sh');
  const { status, stdout } = spawnSync('bash', [script, ...Object.keys(GOOD)], { cwd, encoding: 'utf8' });
  rmSync(cwd, { recursive: true });
  return { status, stdout };
}

const withAlso = (line: string) => ({ permissions: GOOD.permissions + line });

describe('the workflow’s check of an APK', () => {
  test('passes a good one', () => expect(check({})).toEqual({ status: 0, stdout: '' }));

  test.each([
    ['the debug key', { signers: 'Signer #1 certificate DN: CN=Android Debug, O=Unknown\n' }, 'debug key'],
    ['no signature', { signers: '' }, 'not signed'],
    ['the internet', withAlso(asksFor('android.permission.INTERNET')), 'INTERNET'],
    ['the advertising id', withAlso(asksFor('com.google.android.gms.permission.AD_ID')), 'AD_ID'],
    ['a permission for newer phones', withAlso("uses-permission-sdk-23: name='a.READ_SMS'\n"), 'READ_SMS'],
    ['a printout that it cannot read', { permissions: '' }, 'permissions are not'],
    ['cloud backup', { manifest: GOOD.manifest.replace('false', 'true') }, 'Cloud backup'],
  ])('fails %s', (_, changes, message) => {
    expect(check(changes)).toEqual({ status: 1, stdout: expect.stringContaining(message) });
  });
});
