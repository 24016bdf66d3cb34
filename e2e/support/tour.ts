import type { AppPage } from './AppPage';
import { addAuthenticator } from './authenticator';
import { days, openProjectWith } from './datedCards';
import { setVisible } from './visibility';

const LONG_NAME = 'Kitchen and downstairs bathroom remodel at 1428 Elm Street W';

/** Stops at every screen, and at each kind of sheet. */
export async function tour(app: AppPage, stop: (name: string) => Promise<void>, picture?) {
  const visit = async (name: string, ...controls: (string | RegExp)[]) => {
    await app.press(...controls);
    await stop(name);
  };
  await visit('no projects');
  await visit('editor', 'Create', 'Save');
  await app.press('Cancel');
  await addAuthenticator(app.page);
  await app.createProject('Receipts', { locked: true });
  await app.projectRow('Receipts').click();
  await app.text('No photos yet').waitFor();
  await visit('no photos');
  await setVisible(app.page, false);
  await setVisible(app.page, true);
  await visit('locked');
  await app.press('Back');

  await openProjectWith(app, LONG_NAME, days(10, 5), { picture });
  await visit('camera', 'Open camera', 'Take photo');
  await visit('grid and timer', 'Grid and timer');
  await app.press('Done', 'Video', 'Start recording');
  await app.text(/0:0[2-9]/).waitFor();
  await visit('picker', 'Stop recording', /^Project: /);
  await visit('video', 'Cancel', 'Close camera', /^Video, /);

  await app.press('Close', /^Photo, Feb 15/, 'Details');
  await app.field('Note').fill('Tile delivered cracked, two boxes');
  await app.field('Amount').fill('1,234');
  await visit('details', 'Save');
  await app.field('Amount').fill('1,234.50');
  await app.press('Save');
  await app.text('Feb 10, 2024').waitFor();
  await visit('viewer', 'Cancel', 'Previous');
  await visit('crop', 'Edit', 'Square');
  await visit('markup', 'Arrow', 'Add');
  await visit('text', 'Text');
  await visit('other photo', 'Cancel', 'Save', 'Compare');
  await visit('compare', /^Photo, Feb 10/, 'Slider');
  await visit('side by side', 'Side by side');
  await visit('grid', 'Close', 'Close');
  await visit('selection', 'All of February 2024');
  await visit('export', 'Export', 'PDF report');
  await visit('question', 'Cancel', 'Delete');
  await visit('menu', 'Cancel', 'Cancel', 'More');
  await visit('months', 'Go to month');
  await visit('projects', 'Cancel', 'Back');
  await visit('sort', 'Sort');
  await app.press('Cancel', 'Search');
  await app.field('Search').fill('re');
  await visit('search');
  await visit('settings', 'Cancel', 'Settings');
  await visit('currency', /^Currency/);
  await visit('backup', 'Cancel', /^Back up/);
  await visit('sign in', 'Cancel', /^Sign in/);
  await visit('sign up', 'Create an account');
  await app.open();
  await visit('upgrade', 'New project');
  await app.page.context().clearPermissions();
  await visit('camera denied', 'Close', 'Open camera', 'Open Settings');
}
