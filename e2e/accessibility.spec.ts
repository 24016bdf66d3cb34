import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test('axe finds no serious fault on any screen, light or dark', async ({ app, page }) => {
  test.slow();
  await tour(app, async (name) => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page, `${name}, ${colorScheme}`);
    }
  });
});

test("a field's error comes into view where little room is left", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 260 });
  await app.press('New project', 'Save');
  await expect(app.text('Enter a name.')).toBeInViewport({ ratio: 0.9 });
});

test('the main job can be done by keyboard alone', async ({ app, page }) => {
  async function use(name, key = 'Enter') {
    const control = app.control(name).last();
    await expect(control).toBeEnabled();
    for (let tabs = 0; !(await control.evaluate((element) => element.matches(':focus'))); tabs++) {
      expect(tabs, `Tab reaches ${name}`).toBeLessThan(40);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
  await use('New project');
  await page.keyboard.type('Deck');
  await use('Teal', 'Space');
  await expect(app.control('Teal')).toBeChecked();
  await use('Save');
  await expect(app.control('New project')).toBeFocused();

  for (const name of [
    'Open camera',
    'Take photo',
    'Close camera',
    'Deck, 1 item',
    /^Photo, /,
    'Edit',
    'Arrow',
    'Add',
  ])
    await use(name);
  await page.keyboard.press('ArrowLeft');
  await use('Save');
  await use('Details');
  await expect(page.getByRole('dialog', { name: 'Details' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.control('Details')).toBeFocused();
  await use('Delete');
  await use('Delete');
  await expect(app.text('No photos yet')).toBeVisible();
});
