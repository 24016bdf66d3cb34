import './doubles/install';
import fs from 'node:fs';
import path from 'node:path';
import { createPhonePorts } from '../../src/adapters/phone/createPhonePorts';
import { filesUnder } from '../standIns/nodeFiles';
import { tempFolder } from '../support/tempFolder';
import { testPorts } from '../support/testPorts';
import { ANDROID, IPHONE, phone, switchOn } from './doubles/phone';

// A subject is a set of ports, with the means to play the user and the system around them.

export const STAND_INS = {
  name: 'the stand-ins',
  start() {
    const ports = testPorts();
    return {
      ...ports,
      answerPrompts: (answer) => (ports.deviceLock.answer = answer),
      isShielded: () => ports.deviceLock.shielded,
      received: () => ports.share.sent,
      offer: ports.pickers.offer,
      cancelSaving: () => (ports.pickers.cancelsSaving = true),
      savedFiles: () => ports.pickers.saved.map((saved) => saved.path).filter(fs.existsSync),
      refuseAccess: (device) => (ports.camera.access[device] = false),
      cameraIsOn: () => ports.camera.running.length > 0,
    };
  },
};

export const onPhone = (model) => ({
  name: model.name,
  start() {
    switchOn(model);
    phone.chosenFolder = tempFolder();
    return {
      ...createPhonePorts(),
      root: phone.documents,
      answerPrompts: (answer) =>
        Object.assign(phone, {
          passes: answer === 'passed',
          screenLock: answer === 'unavailable' ? 'none' : 'passcode',
        }),
      isShielded: () => phone.shielded,
      received: () => phone.sent.map((read) => read()),
      offer: (...files) => (phone.offered = files),
      cancelSaving: () => (phone.chosenFolder = null),
      savedFiles: () => filesUnder(phone.chosenFolder).map((name) => path.join(phone.chosenFolder, name)),
      refuseAccess: (device) => (phone.access[device] = 'not-determined'),
      cameraIsOn: () => Boolean(phone.running || phone.output),
    };
  },
  /** Whatever a test did, it may leave no native object held, and no file in a cache once shares are swept. */
  async finish({ share }) {
    await share.sweep();
    expect(strayFiles()).toEqual([]);
    expect(phone.held.size).toBe(0);
  },
});

export const PHONES = [IPHONE, ANDROID].map(onPhone);
export const EVERYTHING = [STAND_INS, ...PHONES];

export const strayFiles = () => filesUnder(phone.sandbox).filter((file) => !file.startsWith('documents/'));

/** Declares the tests once for each subject. `device` is started afresh for every test. */
export function describeOn(subjects, port, declare) {
  describe.each(subjects)(`${port} on $name`, ({ start, finish }) => {
    const device = { stored: (file) => fs.readFileSync(path.join(device.root, file)) };
    beforeEach(() => void Object.assign(device, start()));
    declare(device);
    afterEach(() => finish?.(device));
  });
}

export const bytesOf = (text) => new Uint8Array(Buffer.from(text));
export const textOf = (bytes) => Buffer.from(bytes).toString();
