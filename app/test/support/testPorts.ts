import { PhonePicture } from '../../src/adapters/phone/images/PhonePicture';
import { standInCamera } from '../standIns/camera';
import { standInLifecycle } from '../standIns/lifecycle';
import { nodeCryptography } from '../standIns/nodeCryptography';
import { standInPickers } from '../standIns/pickers';
import { standInServices } from '../standIns/services';
import { loadReportFont, standInShare } from '../standIns/share';
import { storagePorts } from '../standIns/storagePorts';
import { tempFolder } from './tempFolder';

/** One install: real files and SQLite in a new folder, and stand-ins for the rest. */
export function testPorts(overrides = {}) {
  const storage = storagePorts(tempFolder());
  return {
    ...storage,
    ...standInServices(),
    regionCurrency: () => 'USD',
    loadReportFont,
    Picture: PhonePicture,
    lifecycle: standInLifecycle(),
    camera: standInCamera(storage),
    share: standInShare(storage),
    pickers: standInPickers(storage),
    cryptography: nodeCryptography,
    ...overrides,
  };
}
