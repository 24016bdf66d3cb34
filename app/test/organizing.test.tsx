import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { filesUnder } from './standIns/nodeFiles';
import { find, launch, pass, press, type } from './support/launch';
import { gone, names, originals, pictures, TILE } from './support/looking';
import { addProject, on } from './support/seed';
import { testPorts } from './support/testPorts';

const ROW = /, \d+ items?/;

test('Create first project', async () => {
  await launch();
  await screen.findByText('No projects yet');
  await press('Create');
  await type('Name', 'Kitchen Remodel');
  await press('Save');
  await waitFor(() => expect(names(ROW)).toEqual(['Kitchen Remodel, 0 items']));
});

test('Delete project', async () => {
  const { ports } = await launch({ seed: (app) => addProject(app, 'Deck', { photos: 3 }) });
  expect(originals(ports)).toHaveLength(3);
  await press('Settings');
  await screen.findByText('0.1 MB');
  await press('Back');

  await fireEvent(await find('Deck, 3 items'), 'longPress');
  await press('Delete project');
  await screen.findByText(/the project and its 3 items/);
  await press('Delete');
  await screen.findByText('No projects yet');
  await waitFor(() => expect(filesUnder(ports.root).filter((file) => file.endsWith('.jpg'))).toEqual([]));
  await press('Settings');
  await screen.findByText('0 MB');
});

test('Move media', async () => {
  const {
    ports,
    seeded: [a, b],
  } = await launch({
    seed: async (app) => [await addProject(app, 'A', { photos: 1 }), await addProject(app, 'B')],
  });
  await press('A, 1 item');
  await fireEvent(await find(TILE), 'longPress');
  await press('Move');
  await press('B');
  await screen.findByText('Moved 1 item to B');
  await press('Back');
  await find('A, 0 items');
  await press('B, 1 item');
  await press(TILE);
  const file = `${a.items[0].id}.jpg`;
  expect(JSON.stringify((await screen.findByTestId('media-shown')).props.source)).toContain(
    `media/${b.id}/${file}`,
  );
  expect(originals(ports)).toEqual([`${b.id}/${file}`]);
});

test('a bad name is explained and kept, a project can be renamed, and the list sorts three ways', async () => {
  await launch({
    async seed(app) {
      const first = await addProject(app, 'Unit 10');
      await addProject(app, 'attic');
      await addProject(app, 'Unit 9');
      await app.library.projects.markUsed(first.id);
    },
  });
  const order = () => names(ROW).map((name) => name.split(',')[0]);
  expect(order()).toEqual(['Unit 10', 'Unit 9', 'attic']);
  for (const [choice, expected] of [
    ['Name', ['attic', 'Unit 9', 'Unit 10']],
    ['Date created', ['Unit 9', 'attic', 'Unit 10']],
  ]) {
    await press('Sort');
    await press(choice);
    await waitFor(() => expect(order()).toEqual(expected));
  }

  await press('Options for attic');
  await press('Rename');
  for (const [name, message] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
    ['UNIT 9 ', 'You already have a project with this name.'],
  ]) {
    await type('Name', name);
    await press('Save');
    await screen.findByText(message);
    expect(screen.getByLabelText('Name').props.value).toBe(name);
  }
  await type('Name', 'Attic');
  await press('Save');
  await find('Attic, 0 items');
});

test('months are selected in one tap, and a long project loads only what is near the screen', async () => {
  const march = Array.from({ length: 150 }, (_, minute) => on(2025, 2, 31, 12, minute));
  const { ports } = await launch({
    seed: (app) => addProject(app, 'Site', { photos: [...march, on(2025, 3, 1), on(2025, 3, 2)] }),
  });
  await press('Site, 152 items');
  await press('All of March 2025');
  await screen.findByText('150 selected');
  await waitFor(() => expect(pictures().length).toBeGreaterThan(2));
  expect(pictures().length).toBeLessThan(100);
  await press('Delete');
  await screen.findByText('Delete 150 items?');
  await press('Delete');
  await gone('March 2025');
  await waitFor(() => expect(originals(ports)).toHaveLength(2));
  expect(names(TILE)).toEqual([
    expect.stringContaining('Apr 2, 2025'),
    expect.stringContaining('Apr 1, 2025'),
  ]);
});

test('a notice ends on time, though sheets open and close over it', async () => {
  await launch({ seed: (app) => addProject(app, 'Deck') });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await press('Options for Deck', 'Archive');
  await screen.findByText('Archived Deck');
  await pass(2000);
  await press('Sort', 'Cancel');
  await pass(2000);
  expect(screen.queryByText('Archived Deck')).toBeNull();
});

test('an archived project leaves the list and the picker, but is searched and counted', async () => {
  await launch({
    async seed(app) {
      await addProject(app, 'Café', { photos: [{ note: '100% Façade' }, { note: '100 tiles' }] });
      await addProject(app, 'Deck', { photos: 1 });
    },
  });
  await press('Options for Café');
  await press('Archive');
  await waitFor(() => expect(names(ROW)).toEqual(['Deck, 1 item']));

  await press('Search');
  await type('Search', 'CAFE');
  await waitFor(() => expect(names(ROW)).toEqual(['Café, 2 items, Archived']));
  await type('Search', '0% fac');
  await waitFor(() => expect(names(/^100/)).toEqual([expect.stringMatching(/^100% Façade, Café/)]));
  await type('Search', '1_0');
  await screen.findByText('Nothing found');
  await press('Cancel');

  await press('Deck, 1 item');
  await press(TILE);
  await press('Move');
  await screen.findByText('There is no project to choose yet.');
  await press('New project');
  await screen.findByText('The free plan holds 2 projects.');
});

test('"Check library" says what it found, and offers to delete what cannot be opened', async () => {
  const { ports, seeded: deck } = await launch({ seed: (app) => addProject(app, 'Deck', { photos: 1 }) });
  await press('Settings');
  await press('Check library');
  await screen.findByText(/Nothing needed mending/);
  await press('OK');

  const sound = filesUnder(ports.root);
  await ports.files.remove(deck.items[0].thumbPath);
  await ports.files.write(
    `pending/capture_${Date.now()}_${deck.id}_${ports.newId()}.jpg`,
    new Uint8Array(500).fill(7),
  );
  await press('Check library');
  await screen.findByText(/1 thumbnail/);
  await press('OK');
  await screen.findByText('Delete files that cannot be opened?');
  await type('Type DELETE to confirm', 'delete');
  await press('Delete');
  await waitFor(() => expect(filesUnder(ports.root)).toEqual(sound));
});

test('"Delete all data" waits for the word', async () => {
  const { ports } = await launch({ seed: (app) => addProject(app, 'Deck', { photos: 2 }) });
  await press('Settings');
  await press('Delete all data');
  await type('Type DELETE to confirm', 'DELET');
  expect(await find('Delete')).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE ');
  await press('Delete');
  await screen.findByText('All data deleted');
  expect(originals(ports)).toEqual([]);
});

test('a screen that throws offers a way on, and nothing is lost', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const regionCurrency = () => {
    throw new Error('No region');
  };
  await launch({
    ports: testPorts({ regionCurrency }),
    seed: (app) => addProject(app, 'Deck', { photos: 1 }),
  });
  await press('Settings');
  await screen.findByText('This screen stopped working');
  await press('Back to Projects');
  await find('Deck, 1 item');
  complaints.mockRestore();
});
