import type { AppPage } from './AppPage';
import { takeSavedFile } from './savedFiles';

/** From Settings, up to the last press of Back up. */
export async function fillBackupSheet(app: AppPage, passphrase?: string) {
  await app.press('Back up');
  await app.control('Use a passphrase').waitFor();
  if (!passphrase) return;
  await app.control('Use a passphrase').check();
  await app.field('Passphrase').fill(passphrase);
  await app.field('Repeat passphrase').fill(passphrase);
}

/** From anywhere. Ends on Settings. */
export async function takeBackup(app: AppPage, passphrase?: string) {
  await app.open();
  await app.press('Settings');
  await fillBackupSheet(app, passphrase);
  return takeSavedFile(app, () => app.press('Back up'));
}
