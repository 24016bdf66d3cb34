import { getLocales } from 'expo-localization';
import type { DevicePorts } from '../../ports/Ports';
import { commonPorts } from '../shared/commonPorts';
import { createPhoneCamera } from './camera/createPhoneCamera';
import { phoneFiles } from './files/phoneFiles';
import { phoneImages } from './images/phoneImages';
import { PhonePicture } from './images/PhonePicture';
import { loadReportFont } from './loadReportFont';
import { phoneCryptography } from './phoneCryptography';
import { phoneDeviceLock } from './phoneDeviceLock';
import { phonePickers } from './phonePickers';
import { phoneShare } from './phoneShare';
import { phoneSql } from './phoneSql';
import { prepareSandbox } from './prepareSandbox';

export function createPhonePorts(): DevicePorts {
  return {
    ...commonPorts,
    regionCurrency: () => getLocales()[0].currencyCode ?? 'USD',
    loadReportFont,
    // Every launch starts by opening the database, so nothing is stored before the sandbox is ready.
    sql: { ...phoneSql, open: (onWaiting) => prepareSandbox().then(() => phoneSql.open(onWaiting)) },
    files: phoneFiles,
    images: phoneImages,
    Picture: PhonePicture,
    camera: createPhoneCamera(),
    deviceLock: phoneDeviceLock,
    share: phoneShare,
    pickers: phonePickers,
    cryptography: phoneCryptography,
  };
}
