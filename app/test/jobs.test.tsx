import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { launch, press, quit } from './support/launch';
import { gone, originals } from './support/looking';
import { addProject, on } from './support/seed';
import { rowsOf } from './support/shooting';
import { hold } from './support/slowing';

async function launchWithPhotos() {
  const photos = [1, 2, 3].map((day) => on(2025, 2, day));
  const { ports, seeded } = await launch({
    seed: async (app) => ({ a: await addProject(app, 'A', { photos }), b: await addProject(app, 'B') }),
  });
  return { ports, ...seeded };
}

async function selectAll() {
  await press('A, 3 items', 'All of March 2025');
  await screen.findByText('3 selected');
}

test.each([
  ['Options for A', 'Delete project'],
  ['Settings', 'Delete all data'],
  ['Settings', 'Check library'],
  ['Settings', 'Restore backup'],
  ['Settings', 'Back up', 'Back up'],
])('%s, %s has to wait for a move', async (...controls) => {
  const { ports, b } = await launchWithPhotos();
  await selectAll();
  const release = hold(ports.files, 'move');
  await press('Move', 'B');
  await screen.findByText('Moving 3 items');
  await press('Back', ...controls);
  await screen.findByText('Wait for “Moving 3 items” to finish, or cancel it.');
  await release();
  await screen.findByText('Moved 3 items to B');
  expect(originals(ports, b.id)).toHaveLength(3);
});

test('a backup that a move got ahead of does not count as the last one', async () => {
  const { ports } = await launchWithPhotos();
  const release = hold(ports.files, 'open');
  await press('Settings', 'Back up', 'Back up');
  await screen.findByText('Backing up');
  await press('Back');
  await selectAll();
  await press('Move', 'B');
  await screen.findByText('Moved 3 items to B');
  await release();
  await screen.findByText('A: 3 items');
  await launch({ ports });
  await press('Settings');
  await screen.findByText('3 items not backed up');
});

test('a backup whose screens are torn down leaves no half file', async () => {
  const { ports } = await launchWithPhotos();
  const release = hold(ports.files, 'open');
  await press('Settings', 'Back up', 'Back up');
  await screen.findByText('Backing up');
  await quit();
  await release();
  await waitFor(() => expect(fs.existsSync(ports.pickers.saved[0].path)).toBe(false));
});

test('cropping many photos keeps an edit, and gets past a deletion, made while it runs', async () => {
  const { ports, a } = await launchWithPhotos();
  await selectAll();
  const { paint } = ports.images;
  const release = hold(ports.images, 'paint');
  await press('More', 'Crop square');
  await screen.findByText('Cropping');
  ports.images.paint = paint;

  await press('Cancel', /^Photo, Mar 2/, 'Delete');
  await screen.findByText('Delete this photo?');
  await press('Delete');
  await screen.findByText('Mar 1, 2025');
  await press('Edit', 'Arrow', 'Add', 'Save');
  await gone('Saving…');
  await release();
  await screen.findByText('Cropped 2 photos square');
  expect((await rowsOf(ports, a))[0].edited).toMatchObject({
    width: 60,
    height: 60,
    edit: { marks: [{ kind: 'arrow' }] },
  });
});
