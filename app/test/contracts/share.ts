import { bytesOf, describeOn, EVERYTHING, onPhone, PHONES, strayFiles, textOf } from './subjects';
import { filesUnder } from '../standIns/nodeFiles';
import { ANDROID, IPHONE, phone, returnToApp } from './doubles/phone';
import { soon } from './mountCamera';

async function staged({ files }, ...names) {
  const shared = names.map((name, index) => ({ path: `scratch/${index}`, name, mimeType: 'image/jpeg' }));
  for (const { path, name } of shared) await files.write(path, bytesOf(`bytes of ${name}`));
  return shared;
}

describeOn(EVERYTHING, 'Share', (device) => {
  test('the receiver gets each file under its name, also when a later send repeats it', async () => {
    const sends = [['Кухня [2] 50%.jpg', 'b.jpg'], ['b.jpg']];
    for (const names of sends) await device.share.send(await staged(device, ...names));
    expect(device.received().map((files) => files.map(({ name, bytes }) => [name, textOf(bytes)]))).toEqual(
      sends.map((names) => names.map((name) => [name, `bytes of ${name}`])),
    );
    expect(filesUnder(device.root)).toEqual([]);
  });
});

describeOn(PHONES, 'Share', (device) => {
  test('dismissing the sheet is no failure', async () => {
    phone.dismissesSheet = true;
    await expect(device.share.send(await staged(device, 'a.jpg'))).resolves.toBeUndefined();
  });

  test('a send that fails keeps no copy', async () => {
    const files = [...(await staged(device, 'a.jpg')), { path: 'missing', name: 'b.jpg' }];
    await expect(device.share.send(files)).rejects.toThrow();
    expect(strayFiles()).toEqual([]);
  });
});

describeOn([onPhone(ANDROID)], 'Share', (device) => {
  test('a sheet that never answers ends when the user is back', async () => {
    phone.receiverHasOwnResultCode = true;
    const sending = device.share.send(await staged(device, 'a.jpg'));
    await soon(() => expect(phone.sent).toHaveLength(1));
    returnToApp();
    await expect(sending).resolves.toBeUndefined();
  });
});

describeOn([onPhone(IPHONE)], 'Share', (device) => {
  test('the sheet leaves out Save Image, and the copies go when it closes', async () => {
    await device.share.send(await staged(device, 'a.jpg'));
    expect([phone.offersSaveImage, strayFiles()]).toEqual([false, []]);
  });
});
