import sharp from 'sharp';
import { chromiumOptions } from './support/chromium';
import { expectAccessible } from './support/expectAccessible';
import { spread } from './support/gestures';
import { makePremium } from './support/premium';
import { recordClip, takePhoto } from './support/shooting';
import { expect, test } from './support/test';

// With no camera, whatever this computer has, the dev build draws one.
test.use({
  build: 'dev',
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream=device-count=0']),
  viewport: { width: 900, height: 700 },
});

const brightness = async (photo) => (await sharp(photo).stats()).channels[1].mean;

async function clippedShare(photo) {
  const levels = await sharp(photo).raw().toBuffer();
  return levels.reduce((count, level) => count + Number(level < 3 || level > 252), 0) / levels.length;
}

/** Makes one method fail in the camera's workers, as it would if memory ran out. */
async function exhaustMemory(page, ...method) {
  for (const worker of page.workers().filter((one) => one.url().includes('darkroom'))) {
    await worker.evaluate(([type, name]) => {
      self[type].prototype[name] = () => new ArrayBuffer(Infinity);
    }, method);
  }
}

async function openWithPremium(app) {
  await makePremium(app);
  await app.createProject('Kitchen');
  await app.press('Open camera');
}

test('Video capture: the 4K option is locked', async ({ app, page }) => {
  await app.createProject('Kitchen');
  await app.press('Open camera');
  for (const [mode, control] of [
    ['Photo', 'HDR'],
    ['Photo', 'Manual'],
    ['Video', '4K'],
  ]) {
    await app.press(mode);
    await expect(app.control(control)).toHaveAccessibleDescription('Locked. Opens Upgrade.');
    await app.press(control);
    await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
    await app.press('Close');
  }
  await spread(page, [450, 200]);
  await expect(app.control('Zoom')).toHaveAccessibleDescription(/^[2-4]/);
  expect(await recordClip(app, 1)).toMatchObject({ width: 1920, height: 1080 });
});

test('Premium unlocks: HDR, 4K and the manual sliders', async ({ app, page }) => {
  await openWithPremium(app);
  const slider = page.getByRole('slider');
  async function brightnessAt(key, reading) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuetext', reading);
    return brightness(await takePhoto(app));
  }

  await app.press('Manual');
  await expectAccessible(app.page, 'Manual');
  const under = await brightnessAt('Home', '−2.0 EV');
  const over = await brightnessAt('End', '+2.0 EV');
  await app.press('ISO');
  const insensitive = await brightnessAt('Home', 'ISO 50');
  await app.press('Shutter');
  const slow = await brightnessAt('End', '1/4');
  await app.press('Switch camera', 'Switch camera');
  await expect(app.control('Take photo')).toBeEnabled();
  await Promise.all([page.getByTestId('focus-mark').waitFor(), page.mouse.click(450, 200)]);
  expect(Math.abs((await brightness(await takePhoto(app))) - slow)).toBeLessThan(5);

  await app.press('Auto');
  const plain = await takePhoto(app);
  expect(Math.max(under, insensitive)).toBeLessThan((await brightness(plain)) - 20);
  expect(Math.min(over, slow)).toBeGreaterThan((await brightness(plain)) + 20);

  await app.press('HDR');
  expect(await clippedShare(await takePhoto(app))).toBeLessThan(await clippedShare(plain));

  await app.press('Video', '4K');
  expect(await recordClip(app, 2)).toMatchObject({ width: 3840, height: 2160 });
  await app.press('Switch camera');
  await expect(app.control('4K')).toBeHidden();
});

test('a failed fusion keeps the middle frame as a plain photo', async ({ app, page }) => {
  await openWithPremium(app);
  await app.press('Manual');
  await page.getByRole('slider').press('ArrowRight');
  const plain = await takePhoto(app);
  await exhaustMemory(page, 'OffscreenCanvasRenderingContext2D', 'getImageData');
  await app.press('HDR');
  const kept = await takePhoto(app);
  await expect(app.text(/it is a plain photo/)).toBeVisible();
  expect(Math.abs((await brightness(kept)) - (await brightness(plain)))).toBeLessThan(5);
  expect(await app.storedFiles('pending/')).toEqual([]);
});

test.describe('a camera that misbehaves', () => {
  test.use({ expectedConsole: /Array ?buffer/i });

  test('a failed shot leaves the light off, and an ignored control returns to Auto', async ({
    app,
    page,
  }) => {
    await openWithPremium(app);
    await app.shoot();
    await exhaustMemory(page, 'VideoFrame', 'allocationSize');
    await app.press('Flash', 'HDR', 'Take photo');
    await expect(app.text("Couldn't save; try again")).toBeVisible();
    const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getTracks()[0]);
    expect(await track.evaluate((one) => one.getSettings().torch)).toBe(false);

    await track.evaluate((one) => void (one.applyConstraints = async () => undefined));
    await app.press('Manual');
    await page.getByRole('slider').press('End');
    await expect(app.text(/back on Auto/)).toBeVisible();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0.0 EV');
  });
});
