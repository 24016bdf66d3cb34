import type { MediaKind } from './media';
import type { SortOrder } from './project';

export interface Settings {
  defaultMode: MediaKind;
  projectChoice: 'lastUsed' | 'ask';
  lastProjectId: string | null;
  sortOrder: SortOrder;
  /** Null follows the device's region. */
  currency: string | null;
  cameraGrid: boolean;
  microphoneNoticeShown: boolean;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultMode: 'photo',
  projectChoice: 'lastUsed',
  lastProjectId: null,
  sortOrder: 'lastUsed',
  currency: null,
  cameraGrid: false,
  microphoneNoticeShown: false,
  lastBackupAt: null,
};
