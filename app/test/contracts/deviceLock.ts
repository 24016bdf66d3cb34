import { describeOn, EVERYTHING, onPhone, PHONES } from './subjects';
import { AppState } from 'react-native';
import { ANDROID, nativeTurn, phone, replaceWindow, returnToApp } from './doubles/phone';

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

describeOn([onPhone(ANDROID)], 'DeviceLock', (device) => {
  test('a window that replaced a shielded one can be shielded too', async () => {
    await device.deviceLock.shieldScreen(true);
    replaceWindow();
    await device.deviceLock.shieldScreen(true);
    expect(device.isShielded()).toBe(true);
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

  test('a prompt asked for in the background waits for the user to return', async () => {
    AppState.currentState = 'background';
    phone.passes = true;
    const answer = device.deviceLock.authenticate('Share from a locked project');
    await nativeTurn();
    returnToApp();
    expect(await Promise.race([answer, nativeTurn()])).toBe('passed');
  });

  test('lowering the shield drops the pictures held in memory', async () => {
    await device.deviceLock.shieldScreen(false);
    expect(phone.picturesDropped).toBe(true);
  });
});
