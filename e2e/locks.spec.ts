import { addAuthenticator } from './support/authenticator';
import { days, openProjectWith } from './support/datedCards';
import { recordClip } from './support/shooting';
import { expect, test } from './support/test';
import { setVisible } from './support/visibility';

const SECRETS = /Secret note|987\.65|blob:/;

/** Leaves a locked project open in Viewer, on a photo with a note and an amount. */
async function openLockedPhoto(app) {
  const authenticator = await addAuthenticator(app.page);
  await openProjectWith(app, 'Private', days(2), { locked: true });
  await app.press(/^Photo, Jan 1/, 'Details');
  await app.field('Note').fill('Secret note');
  await app.field('Amount').fill('987.65');
  await app.press('Save');
  await app.text('$987.65 · Secret note').waitFor();
  return authenticator;
}

async function beTurnedAway(app) {
  await Promise.all([app.page.waitForURL(/projects/), app.projectRow('Private').click()]);
  await expect(app.control('New project')).toBeVisible();
}

const expectNothingShown = (page) => expect.poll(() => page.locator('body').innerHTML()).not.toMatch(SECRETS);

test('Locked project', async ({ app, page }) => {
  const authenticator = await openLockedPhoto(app);
  await app.press('Close', 'Back');
  await authenticator.cancel();
  await beTurnedAway(app);
  await expectNothingShown(page);

  // Compare has the one picker that shows pictures.
  await openProjectWith(app, 'Open', ['2025-05-05']);
  await app.press(/^Photo, /, 'Compare', 'Project', 'Private');
  await expect(app.projectRow('Open')).toBeVisible();
  expect(await page.locator('body').innerHTML()).not.toMatch(/Secret note|Jan 1, 2024/);
});

test('the background locks it from the grid, Viewer, a video and each sheet, and one prompt opens it', async ({
  app,
  page,
}) => {
  await openLockedPhoto(app);
  await app.press('Close', 'Open camera', 'Video');
  await recordClip(app, 2);
  await app.press('Close camera');
  const prompts = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    const get = navigator.credentials.get.bind(navigator.credentials);
    // The first never answers.
    navigator.credentials.get = (options) =>
      seen.count++ === 0 ? new Promise(() => undefined) : get(options);
    return seen;
  });

  const places = [
    [],
    ['More'],
    ['More', 'Export'],
    ['More', 'Rename'],
    ['More', 'Go to month'],
    [/^Video, /, 'Play'],
    ['Next'],
    ['Move'],
    ['Delete'],
    ['Details'],
  ];
  for (const controls of places) {
    await app.press(...controls);
    await setVisible(page, false);
    await expectNothingShown(page);
    await setVisible(page, true);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    if (controls === places[0]) await app.press('Unlock');
    await app.press('Unlock');
    await expect(app.text('This project is locked')).toBeHidden();
  }
  expect(await prompts.jsonValue()).toEqual({ count: places.length + 1 });
});

test('a lost passkey does not shut the owner out', async ({ app }) => {
  const authenticator = await addAuthenticator(app.page);
  await app.createProject('Private', { locked: true });
  await authenticator.loseCredentials();
  await beTurnedAway(app);
  await beTurnedAway(app);
  await app.projectRow('Private').click();
  await expect(app.text('No photos yet')).toBeVisible();
});

test("a locked project's notes, amounts and overlay appear nowhere without authentication", async ({
  app,
  page,
}) => {
  const authenticator = await openLockedPhoto(app);
  const viewer = page.url();
  await app.press('Shoot again');
  await expect(page.getByTestId('media-shown').filter({ visible: true })).toHaveCount(1);
  const camera = page.url();
  await authenticator.skipVerification(true);
  await setVisible(page, false);
  await setVisible(page, true);
  await expectNothingShown(page);
  await page.goBack();
  await expect(app.text('This project is locked')).toBeVisible();

  // From here, every state of the page is checked, however briefly it lasts.
  const glimpses = [];
  await page.exposeFunction('glimpsed', (what) => glimpses.push(what));
  await page.addInitScript((pattern) => {
    new MutationObserver(() => {
      const [found] = new RegExp(pattern).exec(globalThis.document.body?.innerHTML) ?? [];
      if (found) globalThis.glimpsed(found);
    }).observe(globalThis.document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  }, SECRETS.source);

  for (const address of [
    viewer.replace(/\/items.*/, ''),
    viewer,
    `${viewer}?from=camera`,
    `${viewer}/edit`,
    `${viewer}/compare`,
  ]) {
    for (let attempt = 0; attempt < 2; attempt++) {
      await page.goto(address);
      await expect(app.control('New project')).toBeVisible();
    }
  }
  await page.goto(camera);
  await expect(app.control('Take photo')).toBeEnabled();
  await app.press('Project: Private', 'Cancel', 'Close camera', 'Search');
  await app.field('Search').fill('secret');
  await expect(app.text('Nothing found')).toBeVisible();

  await app.press('Cancel', 'Options for Private', 'Rename', 'Lock project', 'Save', 'Save', 'Cancel');
  await app.press('Options for Private', 'Delete project', 'Delete', 'Settings', 'Delete all data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.press('Delete', 'Back');
  await expect(app.control('Private, 2 items, Locked')).toBeVisible();
  expect(glimpses).toEqual([]);

  await app.press('Open camera');
  await app.shoot();
  await app.press('Last capture');
  await expect(app.text('1 of 1')).toBeVisible();
  await expect.poll(() => glimpses).toContain('blob:');
  await app.press('Delete', 'Delete');
  await expect(app.control('Take photo')).toBeVisible();
  await expectNothingShown(page);
  expect(await app.storedMedia()).toHaveLength(2);
});

test('without a screen lock the toggle is off, and says why', async ({ app }) => {
  await app.press('Create');
  await expect(app.control('Lock project')).toBeDisabled();
  await expect(app.text(/first set up a screen lock/)).toBeVisible();
});
