import { days, openProjectWith } from './support/datedCards';
import { testCard } from './support/feeds';
import { drag, spread } from './support/gestures';
import { expect, test } from './support/test';

const shown = (page) => page.getByRole('img', { name: /^(Photo|Video), / });

test('Create first project', async ({ app, page }) => {
  await expect(app.text('No projects yet')).toBeVisible();
  await app.press('Create');
  await page.keyboard.type('Kitchen Remodel');
  await app.press('Save');
  await expect(app.control('Kitchen Remodel, 0 items')).toBeVisible();
  await page.reload();
  await expect(app.control(/, \d+ items?$/)).toHaveAccessibleName('Kitchen Remodel, 0 items');
});

test('Delete project', async ({ app }) => {
  await app.createProject('Deck');
  await app.press('Open camera');
  await app.shoot(3);
  await app.press('Close camera', 'Settings');
  await expect(app.text(/^0\.\d MB$/)).toBeVisible();
  await app.press('Back');

  await app.control('Deck, 3 items').click({ delay: 800 });
  await app.press('Delete project');
  await expect(app.text(/the project and its 3 items/)).toBeVisible();
  await app.press('Delete', 'Settings');
  await expect(app.text('0 MB')).toBeVisible();
  await expect
    .poll(async () => [...(await app.storedFiles('media/')), ...(await app.storedFiles('thumbs/'))])
    .toEqual([]);
});

test('Move media', async ({ app, page }) => {
  await app.createProject('B');
  await app.createProject('A');
  await app.press('A, 0 items', 'Open camera');
  await app.shoot();
  const [before] = await app.storedMedia();
  const bytes = await app.readStored(before.path);

  await app.press('Close camera', /^Photo, /, 'Move', 'B');
  await expect(app.text('No photos yet')).toBeVisible();
  await page.goBack();
  await expect(app.control('A, 0 items')).toBeVisible();
  await app.press('B, 1 item', /^Photo, /);
  await expect(shown(page).getByTestId('media-shown').locator('img')).toHaveJSProperty('naturalHeight', 1280);

  const after = await app.storedMedia();
  expect(after.map(({ path }) => path.split('/')[1])).toEqual([page.url().split('/')[4]]);
  expect(await app.readStored(after[0].path)).toEqual(bytes);
});

test('Viewer swipes, zooms, hides its controls, plays video and drags shut', async ({ app, page }) => {
  await openProjectWith(app, 'Site', days(2));
  await app.press('Open camera', 'Video', 'Start recording');
  await app.text(/0:0[2-9]/).waitFor();
  await app.press('Stop recording', 'Close camera', /^Video, /, 'Play');
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.3);

  const width = async () => Math.round((await shown(page).boundingBox()).width);
  await drag(page, [320, 400], [60, 410]);
  await expect(app.text('2 of 3')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await app.press('Zoom');
  await expect.poll(width).toBe(975);
  await drag(page, [320, 400], [60, 700]);
  await expect(app.text('2 of 3')).toBeVisible();

  const left = async () => (await shown(page).boundingBox()).x;
  const panned = await left();
  await page.keyboard.press('ArrowLeft');
  await expect.poll(left).toBeGreaterThan(panned);

  await app.press('Next', 'Previous');
  await page.keyboard.press('ArrowRight');
  await expect(app.text('Jan 1, 2024')).toBeVisible();
  await expect.poll(width).toBe(390);
  await spread(page, [195, 400]);
  await expect.poll(width).toBeGreaterThan(600);
  await app.press('Previous');

  await page.mouse.click(195, 300);
  await expect(app.control('Share')).toBeHidden();
  await drag(page, [195, 300], [200, 600]);
  await expect(app.tiles).toHaveCount(3);
});

test('neither Escape nor closing the tab loses a typed note without a question', async ({ app, page }) => {
  await openProjectWith(app, 'Site', days(1));
  await app.press(/^Photo, /, 'Details');
  await app.field('Note').fill('Crack by the door');
  await page.keyboard.down('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  await page.keyboard.up('Escape');
  await app.press('Keep editing');

  const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await question.dismiss();
  await expect(app.field('Note')).toHaveValue('Crack by the door');
});

test('the grid keeps its place, and jumps by scrubber or by month', async ({ app, page }) => {
  await openProjectWith(app, 'Garden', days(36, 25), { picture: async () => testCard(60, 80) });
  const oldest = app.control(/^Photo, Jan 1, 2024/);
  await expect(oldest).toHaveCount(0);

  const { x, y } = await page.getByTestId('scrubber').boundingBox();
  await drag(page, [x + 30, y + 24], [x + 30, 843]);
  await oldest.click();
  await page.keyboard.press('Escape');
  await expect(oldest).toBeInViewport();

  await app.press('More', 'Go to month', /^March 2025/);
  await expect(app.control(/^Photo, Mar 26, 2025/)).toBeInViewport({ ratio: 1 });
  expect((await app.text('March 2025').boundingBox()).y).toBeLessThan(100);
});
