import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { enterPhase, find, launch, press, type } from './support/launch';
import { gone, originals, pictures, TILE } from './support/looking';
import { addProject, addVideo } from './support/seed';
import { hold } from './support/slowing';
import { testPorts } from './support/testPorts';

const ROW = 'Private, 2 items, Locked';
const COVER = 'Locked content is hidden';
const SECRET = { note: 'Secret note', amount: { minor: 98765, currency: 'USD' } };

const seedLocked = (app) => addProject(app, 'Private', { photos: [SECRET, SECRET], locked: true });

async function launchLocked(answer, overrides) {
  const ports = testPorts(overrides);
  const { seeded } = await launch({
    ports,
    seed: seedLocked,
  });
  ports.deviceLock.answer = answer;
  return { ports, lock: ports.deviceLock, project: seeded };
}

function expectNothingShown() {
  expect(pictures().length).toBe(0);
  const everywhere = { includeHiddenElements: true };
  for (const query of [screen.queryAllByText, screen.queryAllByLabelText, screen.queryAllByDisplayValue]) {
    expect(query(/Secret note|987\.65/, everywhere).length).toBe(0);
  }
}

test('Locked project', async () => {
  const { lock } = await launchLocked('cancelled');
  await press(ROW);
  await waitFor(() => expect(lock.prompts).toBe(1));
  await find(ROW);
  await gone('This project is locked');
  expectNothingShown();
});

test.each([
  ['the grid', []],
  ['Viewer', [TILE]],
  ['a playing video', [/^Video, /, 'Play']],
  ['the menu', ['More']],
  ['the project editor', ['More', 'Rename']],
  ['Details', [TILE, 'Details']],
  ['the Move sheet', [TILE, 'Move']],
  ['a question', [TILE, 'Delete']],
  ['the editor', [/^Photo, /, 'Edit', 'Rotate', 'Text']],
  ['Compare', ['Select', 'Select all', /^Video, /, 'More', 'Compare', 'Side by side']],
  ['the Export sheet', ['More', 'Export', 'CSV']],
])('from %s it is covered when inactive, and locked after the background', async (_, route) => {
  const { ports } = await launch({
    async seed(app) {
      const { id } = await seedLocked(app);
      await addVideo(app, id, { capturedAt: new Date(2025, 0, 5).toISOString() });
    },
  });
  const lock = ports.deviceLock;
  await press(/^Private, /);
  await waitFor(() => expect(pictures().length).toBe(3));
  for (const name of route) await press(name);
  expect(lock.shielded).toBe(true);

  await enterPhase(ports, 'inactive');
  expect(screen.getByLabelText(COVER)).toBeOnTheScreen();
  await enterPhase(ports, 'background');
  expect(lock.shielded).toBe(true);
  await enterPhase(ports, 'active');
  await screen.findByText('This project is locked');
  expectNothingShown();
  expect(screen.queryAllByText('Delete this photo?').length).toBe(0);
  expect([lock.prompts, lock.shielded]).toEqual([1, false]);
});

test.each([['inactive'], ['background']])(
  'a prompt that makes the app %s is asked once, and again after leaving',
  async (phase) => {
    const { ports, lock } = await launchLocked(async () => {
      ports.lifecycle.enter(phase, 'active');
      return 'passed';
    });
    await press(ROW);
    await press(TILE);
    await press('Close');
    await press('Back');
    expect(lock.prompts).toBe(1);
    expectNothingShown();
    await press(ROW);
    await press(TILE);
    expect(lock.prompts).toBe(2);
  },
);

test('a prompt that never answers can be retried, and its late answer opens nothing', async () => {
  let answerLate;
  const { ports, lock } = await launchLocked(() => new Promise((resolve) => (answerLate = resolve)));
  await press(ROW);
  await waitFor(() => expect(lock.prompts).toBe(1));
  lock.answer = 'passed';
  await press('Unlock');
  await waitFor(() => expect(pictures().length).toBe(2));
  await enterPhase(ports, 'background', 'active');
  await act(async () => answerLate('passed'));
  await screen.findByText('This project is locked');
  expectNothingShown();
});

test('our own picker covers the project without locking it, unless the user stays away', async () => {
  let awayMs = 0;
  const { ports } = await launchLocked('passed', { now: () => new Date(Date.now() + awayMs) });
  async function pickNothing(minutes) {
    let pick;
    ports.pickers.pickMedia = () => new Promise((resolve) => (pick = resolve));
    await press('More');
    await press('Import');
    await enterPhase(ports, 'background');
    expect(screen.getByLabelText(COVER)).toBeOnTheScreen();
    awayMs += minutes * 60_000;
    await enterPhase(ports, 'active');
    await act(async () => pick([]));
  }
  await press(ROW);
  await pickNothing(1);
  await waitFor(() => expect(pictures().length).toBe(2));
  await pickNothing(30);
  expectNothingShown();
});

test('a share that goes on into another app counts as leaving', async () => {
  let awayMs = 0;
  const { ports } = await launchLocked('passed', { now: () => new Date(Date.now() + awayMs) });
  const send = jest
    .spyOn(ports.share, 'send')
    .mockImplementation(async () => ports.lifecycle.enter('background'));
  await press(ROW, TILE, 'Share');
  await waitFor(() => expect(send).toHaveReturned());
  awayMs = 60_000;
  await enterPhase(ports, 'active');
  expectNothingShown();
});

test('the place, a typed note and an unsaved edit are there again after unlocking', async () => {
  const { ports } = await launchLocked('passed');
  async function stepAway() {
    await enterPhase(ports, 'background', 'active');
    expectNothingShown();
    await press('Unlock');
  }
  await press(ROW, TILE, 'Previous', 'Details');
  await type('Note', 'Secret note, half typed');
  await stepAway();
  await press('Save');
  await screen.findByText(/half typed/);
  await screen.findByText('1 of 2');

  await press('Edit', 'Arrow', 'Add');
  await stepAway();
  await screen.findByLabelText('The photo, with 1 mark');
});

test.each([
  ['a note', () => press(TILE, 'Details').then(() => type('Note', 'Half typed'))],
  ['an edit', () => press(TILE, 'Edit', 'Arrow', 'Add')],
  [
    "a note on Camera's last shot",
    () =>
      press('Open camera', 'Take photo', 'Last capture', 'Details').then(() => type('Note', 'Half typed')),
  ],
])('after a relock, a cancelled prompt asks before it loses %s', async (_, change) => {
  const { ports, lock } = await launchLocked('passed');
  await press(ROW);
  await find('Select');
  await change();
  await enterPhase(ports, 'background', 'active');
  lock.answer = 'cancelled';
  await press('Unlock', 'Keep editing');
  expectNothingShown();
  await press('Back', 'Discard');
  await find(/^Private, \d items/);
});

test('with authentication cancelled, nothing about it can be changed or found', async () => {
  const { ports, lock } = await launchLocked('cancelled');
  const refused = (count) => waitFor(() => expect(lock.prompts).toBe(count));
  await press('Options for Private');
  await press('Rename');
  await type('Name', 'Mine now');
  await press('Lock project');
  await press('Save');
  await refused(1);
  await press('Cancel');

  await press('Options for Private');
  await press('Archive');
  await refused(2);
  await press('Options for Private');
  await press('Delete project');
  await press('Delete');
  await refused(3);

  await press('Search');
  await type('Search', 'secret');
  await screen.findByText('Nothing found');
  expectNothingShown();
  await press('Cancel');

  await press('Settings');
  await press('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete');
  await refused(4);

  await launch({ ports });
  await find(ROW);
  expect(originals(ports)).toHaveLength(2);
});

test("Compare's picker loads nothing of it", async () => {
  const { ports, seeded } = await launch({
    seed: (app) => addProject(app, 'Open', { photos: 1 }).then(() => seedLocked(app)),
  });
  ports.deviceLock.answer = 'cancelled';
  const loaded = jest.spyOn(ports.files, 'url');
  await press('Open, 1 item', TILE, 'Compare', 'Project', 'Private');
  await find(ROW);
  expect(ports.deviceLock.prompts).toBe(1);
  for (const { id } of seeded.items) expect(loaded.mock.calls.join()).not.toContain(id);
});

test('a link from another app opens none of its screens', async () => {
  const { ports, lock, project } = await launchLocked('cancelled');
  const item = `/items/${project.items[0].id}`;
  for (const route of ['', item, `${item}/edit`, `${item}/compare`]) {
    Linking.getInitialURL.mockResolvedValueOnce(`photoorganizer://projects/${project.id}${route}`);
    await launch({ ports });
    await find(ROW);
    expectNothingShown();
  }
  expect(await Linking.getInitialURL()).toBeFalsy();
  expect(lock.prompts).toBe(0);
});

test('it is not left open while it is being deleted', async () => {
  const { ports, lock } = await launchLocked('passed');
  const resume = hold(ports.files, 'remove');
  await press('Options for Private', 'Delete project', 'Delete');
  await screen.findByText('Deleting Private');

  lock.answer = 'cancelled';
  await press(/^Private, /);
  await resume();
  await screen.findByText('No projects yet');
  expect(lock.prompts).toBe(2);
});

test('Camera shows only the shots of this visit, also after they are deleted', async () => {
  const { ports, lock, project } = await launchLocked('cancelled');
  const loaded = jest.spyOn(ports.files, 'url');
  async function shootAndLook() {
    await press('Take photo');
    await press('Last capture');
    await screen.findByText('1 of 1');
  }
  await press('Open camera');
  await shootAndLook();
  await press('Delete');
  await screen.findByText('Delete this photo?');
  await press('Delete');

  await shootAndLook();
  await enterPhase(ports, 'inactive');
  expect(screen.getByLabelText(COVER)).toBeOnTheScreen();
  await enterPhase(ports, 'background', 'active');
  await find('Take photo');
  expectNothingShown();

  const paths = loaded.mock.calls.join();
  expect(paths).toContain('.jpg');
  for (const { id } of project.items) expect(paths).not.toContain(id);
  expect([lock.prompts, originals(ports).length]).toEqual([0, 3]);
});

test('without a screen lock it stays locked and says why, and no other can be locked', async () => {
  await launchLocked('unavailable');
  await press(ROW);
  await screen.findByText(/Set one again and they will open/);
  await press('OK');
  expectNothingShown();
  await press('New project');
  await screen.findByText(/first set up a screen lock/);
  expect(await find('Lock project')).toBeDisabled();
});
