import fs from 'node:fs';
import path from 'node:path';
import { firstValueFrom } from 'rxjs';
import { contentsOf, newInstall, restore } from '../support/backups';
import contents from './1/backup-contents.json';

test.each([
  ['backup.tar', null],
  ['backup.tar.age', 'crème brûlée'],
])("format 1's %s restores whole", async (name, passphrase) => {
  const fresh = await newInstall();
  const backup = fs.readFileSync(path.join(__dirname, '1', name));
  expect(await restore(fresh, backup, { passphrase })).toMatchObject({ added: 7, lost: [] });
  expect(await contentsOf(fresh)).toEqual(contents);
  expect(await firstValueFrom(fresh.library.settings.value$)).toMatchObject({ currency: 'JPY' });
});
