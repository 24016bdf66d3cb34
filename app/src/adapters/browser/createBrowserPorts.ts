import type { DevicePorts } from '../../ports/Ports';
import { commonPorts } from '../shared/commonPorts';
import { askBeforeClosing } from './askBeforeClosing';
import { browserKeys } from './browserKeys';
import { createBrowserCamera } from './camera/createBrowserCamera';
import { createBrowserDeviceLock } from './createBrowserDeviceLock';
import { createBrowserPickers } from './createBrowserPickers';
import { createBrowserShare } from './createBrowserShare';
import { createBrowserSql } from './createBrowserSql';
import { createBrowserCryptography } from './cryptography/createBrowserCryptography';
import { createBrowserFiles } from './files/createBrowserFiles';
import { BrowserPicture } from './images/BrowserPicture';
import { createBrowserImages } from './images/createBrowserImages';
import { loadReportFont } from './loadReportFont';
import { regionCurrency } from './regionCurrency';

export function createBrowserPorts(): DevicePorts {
  const files = createBrowserFiles();
  return {
    ...commonPorts,
    regionCurrency,
    loadReportFont,
    files,
    sql: createBrowserSql(files),
    images: createBrowserImages(),
    Picture: BrowserPicture,
    camera: createBrowserCamera(navigator.mediaDevices, files),
    deviceLock: createBrowserDeviceLock(files),
    keys: browserKeys,
    askBeforeClosing,
    share: createBrowserShare(files),
    pickers: createBrowserPickers(files),
    cryptography: createBrowserCryptography(),
  };
}
