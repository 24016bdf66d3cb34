import { describeOn, EVERYTHING, PHONES } from './subjects';
import { nativeTurn, phone } from './doubles/phone';

describeOn(EVERYTHING, 'DeviceLock', (device) => {
  test.each([
    ['passed', true, 'passed'],
    ['cancelled', true, 'passed'],
    ['unavailable', false, 'unavailable'],
  ])('a check may be %s', async (answer, available, enrolment) => {
    const { deviceLock } = device;
    device.answerPrompts(answer);
    expect(await deviceLock.isAvailable()).toBe(available);
    expect(await deviceLock.enrol()).toBe(enrolment);
    expect(await deviceLock.authenticate('Open Private')).toBe(answer);
  });

  test('the screen is shielded until told otherwise', async () => {
    for (const on of [true, false]) {
      await device.deviceLock.shieldScreen(on);
      expect(device.isShielded()).toBe(on);
    }
  });
});

describeOn(PHONES, 'DeviceLock', (device) => {
  test('a new prompt replaces one that never answered', async () => {
    const first = device.deviceLock.authenticate('Open Private');
    await nativeTurn();
    phone.passes = true;
    expect([await device.deviceLock.authenticate('Open Private'), await first]).toEqual([
      'passed',
      'cancelled',
    ]);
  });

  test('lowering the shield drops the pictures held in memory', async () => {
    await device.deviceLock.shieldScreen(false);
    expect(phone.picturesDropped).toBe(true);
  });
});
