// One door, so that all of this loads together when it is first used.
export { isAge as isEncrypted } from '../../formats/age/age';
export { readBackup, unlockBackup, withoutLocked } from './readBackup';
export { fits, restoreBackup, type RestoreResult } from './restoreBackup';
export { takeSnapshot } from './takeSnapshot';
export { writeBackup } from './writeBackup';
