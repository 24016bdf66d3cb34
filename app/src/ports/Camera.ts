import type { ComponentType } from 'react';
import type { ExposureRanges, Range } from '../domain/exposure';
import type { Point, Size } from '../domain/geometry';
import type { ManualExposure, MediaKind, Orientation } from '../domain/media';

export type Facing = 'back' | 'front';
export type Flash = 'off' | 'on' | 'auto';
export type CameraProblem = 'denied' | 'missing' | 'busy' | 'failed';

/** What one camera can do. Null means that it has no such control. */
export interface CameraAbilities extends ExposureRanges {
  canSwitch: boolean;
  flash: boolean;
  torch: boolean;
  focus: boolean;
  /** 1 is the plain lens. */
  zoom: Range | null;
  /** `auto` is where the system decides for each photo, and does not say. */
  hdr: 'switch' | 'auto' | null;
  uhd: boolean;
}

/** Changing any of these restarts the camera, which gives a new session. */
export interface CameraSetup {
  facing: Facing;
  mode: MediaKind;
  hdr: boolean;
  uhd: boolean;
  audio: boolean;
}

export interface PhotoRequest {
  /** Paths of `Files` for the JPEG and its thumbnail. */
  filePath: string;
  thumbPath: string;
  /** Written to EXIF, with the device's offset. */
  capturedAt: Date;
  flash: Flash;
}

/** What the file is, whatever was asked for. */
export interface TakenPhoto extends Size {
  hdr: boolean;
}

export interface Recording {
  hasAudio: boolean;
  stop(): void;
  /**
   * Settles when the recorder lets go of the file, asked to or not. After a rejection the file
   * may still play, and an interrupted recorder may never answer.
   */
  finished: Promise<void>;
}

/** A running camera. */
export interface CameraSession {
  abilities: CameraAbilities;
  /** Takes the picture at once. Calls may overlap, and one under way outlives the preview. */
  takePhoto(request: PhotoRequest): Promise<TakenPhoto>;
  /** Resolves once recording runs. The clip is written to `filePath` as it goes. */
  startRecording(request: { filePath: string; maxBytes: number }): Promise<Recording>;
  setZoom(factor: number): Promise<void>;
  setTorch(on: boolean): Promise<void>;
  /** Null is automatic. Gives what the camera applied, or rejects if it refuses. */
  setExposure(exposure: ManualExposure | null): Promise<ManualExposure | null>;
  /** A point of the preview, in its layout units. Manual exposure is left as it is. */
  focusAt(point: Point): Promise<void>;
}

export interface PreviewProps {
  setup: CameraSetup;
  /** Null while the camera restarts. */
  onSession: (session: CameraSession | null) => void;
  onProblem: (problem: CameraProblem) => void;
  /** The frame's width over its height, as the preview shows it. */
  onAspectRatio: (ratio: number) => void;
  /** How far the device is turned clockwise from the screen's upright. */
  onOrientation: (orientation: Orientation) => void;
}

export interface Camera {
  /** Fills its parent and shows the whole frame. The camera runs while this is mounted. */
  Preview: ComponentType<PreviewProps>;
  clipFormat: 'mp4' | 'mov' | 'webm';
  /** Starts the camera just ahead of its `Preview`, where that is quicker. Resolves in a moment, whatever happens. */
  wake?(): Promise<void>;
  /** Asks the user if they have not yet answered. */
  requestAccess(device: 'camera' | 'microphone'): Promise<boolean>;
  /** False where an app cannot open the system's permission settings, as in a browser. */
  openSettings(): Promise<boolean>;
  /** The main camera's abilities, without a prompt. Null when they cannot be known yet. */
  describe(): Promise<CameraAbilities | null>;
}
