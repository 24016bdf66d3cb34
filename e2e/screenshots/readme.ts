// Makes the README's picture by using the app.
import path from 'node:path';
import sharp from 'sharp';
import { addAuthenticator } from '../support/authenticator';
import { drag } from '../support/gestures';
import { makePremium } from '../support/premium';
import { test } from '../support/test';

const KITCHEN = 'Kitchen Remodel';
/** Where each of the drawn camera's views belongs, in the order that it shows them. */
const VIEWS = [
  KITCHEN,
  KITCHEN,
  KITCHEN,
  KITCHEN,
  'Upstairs Bathroom',
  KITCHEN,
  'Receipts',
  KITCHEN,
  'For Sale',
  KITCHEN,
];
const VIEW_MS = 5000;
const PHONE = { width: 468, height: 1013, gap: 28 };

async function saveSideBySide(screens) {
  const { width, height, gap } = PHONE;
  const rounded = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="36"/></svg>`,
  );
  const phones = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .resize(width, height)
      .composite([{ input: rounded, blend: 'dest-in' }])
      .toBuffer(),
    left: gap + index * (width + gap),
    top: gap,
  }));
  const create = {
    width: gap + screens.length * (width + gap),
    height: height + 2 * gap,
    channels: 3,
    background: '#DEDEE2',
  };
  await sharp({ create })
    .composite(await Promise.all(phones))
    .webp({ quality: 90 })
    .toFile(path.join(__dirname, '../../docs/screens.webp'));
}

test('the screens for the README', async ({ app, page }) => {
  async function screenshot() {
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await page.waitForTimeout(1200);
    return page.screenshot({ style: '[aria-label=Stand-ins] { display: none }' });
  }

  await makePremium(app);
  await addAuthenticator(page);
  await app.createProject('Private', { locked: true });
  for (const name of new Set(VIEWS.toReversed())) await app.createProject(name);
  await app.press(`${KITCHEN}, 0 items`, 'Open camera');
  await app.control('Take photo').click({ trial: true });
  const began = Date.now();
  for (const [index, project] of [...VIEWS, ...VIEWS, KITCHEN].entries()) {
    await app.press(/^Project: /, project);
    await page.waitForTimeout(began + (index + 0.4) * VIEW_MS - Date.now());
    await app.shoot();
  }
  const camera = await screenshot();

  await app.press('Close camera');
  const grid = await screenshot();
  await app.tiles.first().click();
  await app.press('Compare');
  await app.tiles.nth(6).click();
  const compare = await screenshot();

  await app.press('Close', 'Close');
  await app.tiles.nth(6).click();
  await app.press('Edit', 'Circle');
  await drag(page, [220, 260], [340, 380]);
  await app.press('Text');
  await app.field('Text').fill('Damp behind here');
  await app.press('Add');
  const markup = await screenshot();

  await app.press('Save', 'Close', 'Back');
  await saveSideBySide([await screenshot(), camera, grid, compare, markup]);
});
