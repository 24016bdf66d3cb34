import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { enterPhase, launch, press, quit, type, withLibrary } from './support/launch';
import { gone, originals } from './support/looking';
import { addProject } from './support/seed';
import { hold } from './support/slowing';

test('a locked project needs a passphrase and authentication, and comes back locked on a new install', async () => {
  const { ports } = await launch({ seed: (app) => addProject(app, 'Private', { photos: 2, locked: true }) });
  await press('Settings');
  await screen.findByText('2 items not backed up');
  await press('Back up');
  await press('Back up');
  await screen.findByText('Use at least 8 characters.');
  await type('Passphrase', 'crème brûlée'.normalize('NFD'));
  await type('Repeat passphrase', 'creme brulee');
  await press('Back up');
  await screen.findByText("The two passphrases don't match.");
  await type('Repeat passphrase', 'crème\u00a0brûlée');

  ports.deviceLock.answer = () => (ports.deviceLock.prompts > 1 ? 'passed' : 'cancelled');
  await press('Back up');
  await waitFor(() => expect(ports.deviceLock.prompts).toBe(1));
  await screen.findByLabelText('Passphrase');
  const wakeDisk = hold(ports.files, 'open');
  await press('Back up');
  await screen.findByText('Backing up');
  expect(ports.deviceLock.shielded).toBe(false);
  await enterPhase(ports, 'background', 'active');
  await wakeDisk();
  await screen.findByText('No newer items');
  const [refused, saved] = ports.pickers.saved;
  expect(fs.existsSync(refused.path)).toBe(false);
  expect(saved.name).toMatch(/^Photo Organizer [\d .-]+\.tar\.age$/);
  expect(fs.readFileSync(saved.path).includes('Private')).toBe(false);

  const { ports: fresh } = await launch();
  fresh.pickers.offer(saved.path);
  await press('Settings');
  await press('Restore backup');
  await type('Passphrase', 'Crème brûlée');
  await press('Restore');
  await screen.findByText(/^Wrong passphrase/);
  expect(originals(fresh)).toEqual([]);
  await type('Passphrase', 'crème brûlée ');
  await press('Restore');
  await screen.findByText('Restored 2 items');
  await quit();
  const projectId = path.dirname(originals(fresh)[0]);
  await expect(withLibrary(fresh, ({ library }) => library.items.ids(projectId))).rejects.toThrow('locked');
});

test('a missing file is reported; restore asks before going on with a cut-off file or little space, and ignores the free limit', async () => {
  const { ports } = await launch({
    async seed(app) {
      for (const name of ['A', 'B', 'C']) await addProject(app, name, { photos: 1 });
    },
  });
  fs.rmSync(path.join(ports.root, 'media', originals(ports)[0]));
  await press('Settings');
  await press('Back up');
  await press('Back up');
  await screen.findByText('Backup saved, without some items');
  screen.getByText(/^[ABC]: 1 item$/);
  const bytes = fs.readFileSync(ports.pickers.saved[0].path);

  const { ports: fresh } = await launch();
  await press('Settings');
  fresh.files.free = 50e6;
  fresh.pickers.offer({ name: 'backup.tar', bytes });
  await press('Restore backup');
  await screen.findByText('Not enough space');
  await press('Cancel');
  await gone('Not enough space');
  expect(fs.existsSync(path.join(fresh.root, 'media'))).toBe(false);

  fresh.files.free = 1e9;
  fresh.pickers.offer({ name: 'backup.tar', bytes: bytes.subarray(0, -100) });
  await press('Restore backup');
  await screen.findByText('This backup is cut off');
  await press('Restore what is left');
  await screen.findByText('Restored 2 items.');
  expect(fs.readdirSync(path.join(fresh.root, 'media'))).toHaveLength(3);
});

test('without a screen lock, restore offers the projects that are not locked; a file cut short is reported by the next backup', async () => {
  const { ports } = await launch();
  ports.deviceLock.answer = 'unavailable';
  ports.pickers.offer(path.join(__dirname, 'formats/1/backup.tar'));
  await press('Settings');
  await press('Restore backup');
  await press('Restore the others');
  await screen.findByText('Restored 6 items');

  fs.truncateSync(path.join(ports.root, 'media', originals(ports)[0]), 10);
  await press('Back up');
  await press('Back up');
  await screen.findByText(/: 1 item$/);
});
