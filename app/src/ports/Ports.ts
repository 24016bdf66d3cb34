import type { Camera } from './Camera';
import type { Cryptography } from './Cryptography';
import type { DeviceLock } from './DeviceLock';
import type { Files } from './Files';
import type { Images } from './Images';
import type { Keys } from './Keys';
import type { Lifecycle } from './Lifecycle';
import type { Pickers } from './Pickers';
import type { Picture } from './Picture';
import type { ServicePorts } from './ServicePorts';
import type { Share } from './Share';
import type { Sql } from './Sql';

/** What the device supplies. */
export interface DevicePorts {
  now: () => Date;
  /** A UUID. */
  newId: () => string;
  /** ISO 4217, of the device's region. */
  regionCurrency: () => string;
  /** The TrueType font that reports embed. */
  loadReportFont: () => Promise<Uint8Array>;
  sql: Sql;
  files: Files;
  images: Images;
  Picture: Picture;
  camera: Camera;
  deviceLock: DeviceLock;
  lifecycle: Lifecycle;
  keys?: Keys;
  /** Where the system can ask. Returns a function that stops it. */
  askBeforeClosing?: () => () => void;
  share: Share;
  pickers: Pickers;
  cryptography: Cryptography;
}

export type Ports = DevicePorts & ServicePorts;
