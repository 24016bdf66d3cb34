import { EventEmitter } from 'node:events';
import { useEffect } from 'react';
import { createPhotoOutput, createVideoOutput, endRecording, orientationName } from './cameraOutputs';
import { nativeTurn, phone } from './phone';

const events = new EventEmitter();

const listener = (event) => (listen) => {
  events.on(event, listen);
  return { remove: () => events.off(event, listen) };
};

export function turnPhone(degrees) {
  phone.turn = degrees;
  events.emit('device', orientationName(degrees));
}

export function interruptCamera(reason) {
  endRecording({ interrupted: true });
  events.emit('interrupted', phone.ios ? reason : 'unknown');
}

/** Android ends an interruption when its error has gone, whether or not the camera is open. */
export function resumeCamera({ running = true } = {}) {
  phone.running = running;
  events.emit('resumed');
}

function cameraDevice(position) {
  const bias = phone.ios ? 8 : 12; // EV on iOS, and steps on Android.
  return {
    position,
    hasFlash: position === 'back',
    hasTorch: position === 'back',
    supportsFocusMetering: true,
    supportsPhotoHDR: phone.ultraHdr,
    supportsExposureLocking: phone.ios,
    supportsExposureBias: true,
    minExposureBias: -bias,
    maxExposureBias: bias,
    minZoom: 1,
    maxZoom: 8,
    getSupportedResolutions: () => [
      { width: 1920, height: 1080 },
      { width: 4032, height: 3024 },
      ...(phone.uhd && position === 'back' ? [{ width: 3840, height: 2160 }] : []),
    ],
  };
}

function cameraController(device) {
  // An iPhone's camera keeps its settings from one session to the next.
  const lens = (phone.lens = (phone.ios && phone.lens) || { locked: null });
  const within = (value, min, max) => {
    if (!phone.running) throw new Error('Camera is not active.');
    if (value < min || value > max) throw new Error(`${value} is out of range`);
    return value;
  };
  const ranges = { minISO: 32, maxISO: 3072, minExposureDuration: 1 / 71_429, maxExposureDuration: 1 };
  return {
    device,
    minZoom: device.minZoom,
    maxZoom: device.maxZoom,
    ...(phone.ios ? ranges : { minISO: 0, maxISO: 0, minExposureDuration: 0, maxExposureDuration: 0 }),
    setZoom: async (zoom) => void (lens.zoom = within(zoom, device.minZoom, device.maxZoom)),
    setTorchMode: async (mode) => void (lens.torch = mode),
    async setExposureBias(bias) {
      lens.bias = within(phone.ios ? bias : Math.trunc(bias), device.minExposureBias, device.maxExposureBias);
    },
    async setExposureLocked(seconds, iso) {
      if (!phone.ios) throw new Error('Locking Exposure is not yet supported on Android!');
      const cut = Math.trunc(seconds * 1e6) / 1e6;
      lens.locked = {
        seconds: within(cut, ranges.minExposureDuration, ranges.maxExposureDuration),
        iso: within(iso, ranges.minISO, ranges.maxISO),
      };
    },
    async focusTo(point, { modes = ['AE', 'AF', 'AWB'] }) {
      lens.focus = point;
      lens.tapTimer = () => modes.includes('AE') && (lens.locked = null);
      lens.tapTimer();
      if (phone.sceneIsDark) throw new Error('The metering operation has timeouted!');
    },
    resetFocus: async () => void Object.assign(lens, { locked: null, tapTimer: null }),
  };
}

const session = {
  get isRunning() {
    return Boolean(phone.running);
  },
  async configure([connection]) {
    await nativeTurn();
    phone.output = null;
    if (!connection) return [];
    if (phone.cameraIsBroken) throw new Error('Failed to apply the stream configuration');
    const { input, outputs, constraints, onSessionConfigSelected } = connection;
    for (const { output, mirrorMode } of outputs)
      output.mirrored = input.position === 'front' && mirrorMode !== 'off';
    phone.output = outputs.find(({ output }) => output.options).output;
    phone.output.photoHdr = phone.ultraHdr && !phone.dropsHdr && constraints.some(({ photoHDR }) => photoHDR);
    // On iOS this says only that the format allows the best quality.
    onSessionConfigSelected({ isPhotoHDREnabled: phone.ios || phone.output.photoHdr });
    return [cameraController(input)];
  },
  dispose() {},
  async start() {
    if (!phone.ios && this.window !== phone.window) return;
    const open = () => {
      phone.running = true;
      events.emit('started');
    };
    if (!phone.ios) phone.opening = setTimeout(open);
    else if (phone.inCall && phone.output.options.enableAudio)
      interruptCamera('audio-device-in-use-by-another-client');
    else open();
  },
  async stop() {
    clearTimeout(phone.opening);
    phone.running = false;
    endRecording({ interrupted: true });
  },
  addOnStartedListener: listener('started'),
  addOnErrorListener: listener('failed'),
  addOnInterruptionStartedListener: listener('interrupted'),
  addOnInterruptionEndedListener: listener('resumed'),
};

/** After one refusal, Android still calls a permission undetermined. */
async function prompt(device) {
  phone.permissionPrompts = (phone.permissionPrompts ?? 0) + 1;
  if (phone.grants) phone.access[device] = 'authorized';
  else if (phone.ios) phone.access[device] = 'denied';
  return Boolean(phone.grants);
}

const cameraFactory = {
  get cameraPermissionStatus() {
    return phone.access.camera;
  },
  get microphonePermissionStatus() {
    return phone.access.microphone;
  },
  requestCameraPermission: () => prompt('camera'),
  requestMicrophonePermission: () => prompt('microphone'),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener() {},
    getDefaultCamera: (position) => (phone.sides.includes(position) ? cameraDevice(position) : undefined),
  }),
  createCameraSession: async () => Object.create(session, { window: { value: phone.window } }),
  createPreviewOutput: () => (phone.preview = {}),
  createPhotoOutput,
  createVideoOutput,
  createOrientationManager: (source) => ({
    get currentOrientation() {
      return orientationName(source === 'device' ? phone.turn : (phone.screenTurn ?? 0));
    },
    startOrientationUpdates: (listen) => events.on(source, listen),
    stopOrientationUpdates: () => events.removeAllListeners(source),
  }),
};

function PreviewView({ hybridRef }) {
  useEffect(() => hybridRef.f({ createMeteringPoint: (x, y) => ({ x, y }) }), [hybridRef]);
  return null;
}

/** The native half of VisionCamera. Its JavaScript half runs as it is. */
export const nitroModules = {
  NitroModules: { createHybridObject: (name) => (name === 'CameraFactory' ? cameraFactory : {}) },
  getHostComponent: () => PreviewView,
  callback: (f) => ({ f }),
};
