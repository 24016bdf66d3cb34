import { screen } from '@testing-library/react-native';
import { find, launch, pass, press, type } from './support/launch';
import { names, TILE } from './support/looking';
import { addProject, on } from './support/seed';
import { slowDatabase } from './support/slowing';
import { testPorts } from './support/testPorts';

test('Viewer goes on to the next item after a delete, and closes after the last', async () => {
  await launch({ seed: (app) => addProject(app, 'Site', { photos: [on(2025, 0, 5), on(2025, 1, 6)] }) });
  await press('Site, 2 items');
  await press(/^Photo, Feb 6/);
  await screen.findByText('1 of 2');
  for (const shown of ['Feb 6, 2025', 'Jan 5, 2025']) {
    await screen.findByText(shown);
    await press('Delete');
    await screen.findByText('Delete this photo?');
    await press('Delete');
  }
  await screen.findByText('No photos yet');
});

test('amounts are entered in a row, even when a corrected date refiles one', async () => {
  await launch({
    seed: (app) => addProject(app, 'Receipts', { photos: [on(2025, 3, 1), on(2025, 3, 2), on(2025, 3, 3)] }),
  });
  await press('Receipts, 3 items');
  await press(/^Photo, Apr 3/);
  await press('Details');
  await type('Amount', '1,234');
  await press('Save');
  await screen.findByText(/could mark thousands or decimals/);
  await type('Date', 'March 30');
  for (const [shown, amount] of [
    ['Apr 3, 2025', '$1,234.56'],
    ['Apr 2, 2025', '12,50'],
    ['Apr 1, 2025', '-2.5'],
  ]) {
    await screen.findByText(shown);
    await type('Amount', amount);
    await press('Save');
  }
  await find('Details');
  await press('Close');
  await screen.findByText('$10.00');
  expect(names(TILE)).toEqual([
    expect.stringMatching(/Apr 2.*\$12\.50/),
    expect.stringMatching(/Apr 1.*-\$2\.50/),
    expect.stringMatching(/Mar 30.*\$1,234\.56/),
  ]);
});

test('a typed note is not lost without a question', async () => {
  await launch({ seed: (app) => addProject(app, 'Site', { photos: 1 }) });
  await press('Site, 1 item');
  await press(TILE);
  await press('Details');
  await type('Note', 'Crack by the door');
  await press('Close');
  await press('Keep editing');
  await press('Save');
  await screen.findByText('Crack by the door');
});

test('the next amount can be typed while the last is being saved, and one that fails comes back', async () => {
  const ports = testPorts();
  const database = slowDatabase(ports);
  await launch({
    ports,
    seed: (app) => addProject(app, 'Receipts', { photos: [on(2025, 3, 1), on(2025, 3, 2)] }),
  });
  await press('Receipts, 2 items', /^Photo, Apr 2/, 'Details');
  await type('Amount', '45');
  const write = database.holdNextWrite();
  await press('Save');
  await screen.findByText('Apr 1, 2025');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');

  jest.spyOn(console, 'warn').mockReturnValue();
  write.fail();
  await screen.findByText("Couldn't save; try again");
  await screen.findByText('Apr 2, 2025');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
});

test('a slideshow that has ended plays again from its first photo', async () => {
  await launch({ seed: (app) => addProject(app, 'Site', { photos: 6 }) });
  await press('Site, 6 items', 'All of March 2025');
  await screen.findByText('6 selected');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await press('More', 'Play');
  await screen.findByText('1 of 6');
  for (let slide = 0; slide < 6; slide++) await pass(1200);
  await screen.findByText('6 of 6');
  await press('Play slideshow');
  await screen.findByText('1 of 6');
});
