import { describeOn, onPhone, PHONES, strayFiles } from './subjects';
import fs from 'node:fs';
import { loaded } from './doubles/install';
import { IPHONE, phone, saveNew } from './doubles/phone';

const loadedWithTheAdapters = [...loaded];

const launch = async ({ sql }) => (await sql.open()).close();

describeOn(PHONES, 'Start-up', (device) => {
  test('loads neither Skia nor OpenSSL', () => {
    expect(loadedWithTheAdapters).toEqual([]);
  });

  test('removes the pictures that a crash left in caches, and nothing else', async () => {
    for (const folder of ['ImagePicker', 'ImageManipulator']) saveNew(`${phone.cache}/${folder}/`, 'picture');
    for (const name of ['VisionCamera_', 'CameraX', '.com.apple.Foundation.NSItemProvider.a/']) {
      saveNew(`${phone.tmp}/${name}`, 'picture');
    }
    const font = saveNew(`${phone.cache}/ExponentAsset-`, 'font');
    await launch(device);
    fs.rmSync(font.path);
    expect(strayFiles()).toEqual([]);
  });

  test("gives the region's currency, or dollars where it has none", () => {
    expect(device.regionCurrency()).toBe('USD');
    phone.currency = 'EUR';
    expect(device.regionCurrency()).toBe('EUR');
  });

  test('reads the font of reports', async () => {
    expect([...(await device.loadReportFont()).subarray(0, 4)]).toEqual([0, 1, 0, 0]);
  });
});

describeOn([onPhone(IPHONE)], 'Start-up', (device) => {
  test('takes the folder of all files and the database out of iCloud, at each launch', async () => {
    await launch(device);
    await launch(device);
    expect(phone.outOfCloudBackup).toEqual([phone.documents, phone.documents]);
    expect(strayFiles()).toEqual([]);
  });
});
