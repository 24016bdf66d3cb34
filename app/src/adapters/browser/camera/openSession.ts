import pLimit from 'p-limit';
import type { ManualExposure } from '../../../domain/media';
import type { CameraSession, CameraSetup, PhotoRequest } from '../../../ports/Camera';
import type { Files } from '../../../ports/Files';
import type { Darkroom } from './createDarkroom';
import { looksDim, newFrames, settle } from './liveVideo';
import type { Negative } from './negatives';
import { recordClip } from './recordClip';
import { sizeForClips, stopTracks, type Devices } from './streams';
import { abilitiesOf, trackControls } from './trackControls';
import type { Feed } from './withHeadStart';

const BRACKET_EV = [-2, 2];

interface Parts {
  devices: Devices;
  files: Files;
  darkroom: Darkroom;
}

async function openStream(devices: Devices, { track, video }: Feed, { mode, uhd, audio }: CameraSetup) {
  const stream = new MediaStream([track]);
  try {
    if (mode === 'video') await sizeForClips(track, uhd).then(() => newFrames(video, 1));
    // A microphone that is busy or gone makes a silent clip, not a failed one.
    const sound = audio ? await devices.getUserMedia({ audio }).catch(() => null) : null;
    for (const microphone of sound?.getAudioTracks() ?? []) stream.addTrack(microphone);
    return stream;
  } catch (failure) {
    stopTracks(stream);
    throw failure;
  }
}

export async function openSession({ devices, files, darkroom }: Parts, feed: Feed, setup: CameraSetup) {
  const { track, video, canSwitch } = feed;
  const stream = await openStream(devices, feed, setup);
  const controls = trackControls(track);
  // A flash or a bracket has the camera to itself.
  const inTurn = pLimit(1);
  let exposure: ManualExposure | null = null;
  // Once the preview shows, which starting the workers would hold up.
  void newFrames(video, 1).then(() => darkroom.warm());

  /** The rest of an HDR shot. Where the camera refuses, the middle frame is a photo without them. */
  async function bracket(request: PhotoRequest): Promise<Negative[]> {
    const negatives: Negative[] = [];
    try {
      for (const step of BRACKET_EV) {
        await controls.setExposure({ iso: null, shutterSec: null, evBias: (exposure?.evBias ?? 0) + step });
        await settle(video);
        negatives.push(await darkroom.setAside(new VideoFrame(video), request));
      }
    } catch (refusal) {
      console.warn(refusal);
    }
    return negatives;
  }

  /** Hands over the frames as soon as it has them, then puts the camera back as it was. */
  async function expose(request: PhotoRequest, deliver: (negatives: [Negative, ...Negative[]]) => void) {
    const lit = request.flash === 'on' || (request.flash === 'auto' && looksDim(video));
    try {
      if (lit) await controls.setTorch(true).then(() => settle(video), console.warn);
      const frame = new VideoFrame(video);
      deliver(setup.hdr ? [await darkroom.setAside(frame, request), ...(await bracket(request))] : [frame]);
    } finally {
      if (lit) await controls.setTorch(false).catch(console.warn);
      if (setup.hdr) await controls.setExposure(exposure).then(() => settle(video), console.warn);
    }
  }

  const session: CameraSession = {
    abilities: abilitiesOf(track, canSwitch),
    takePhoto: (request) =>
      new Promise((resolve, reject) => {
        inTurn(expose, request, (negatives) => resolve(darkroom.develop(negatives, request))).catch(reject);
      }),
    startRecording: async ({ filePath, maxBytes }) =>
      recordClip(stream, await files.create(filePath), maxBytes),
    setZoom: (factor) => inTurn(controls.setZoom, factor),
    setTorch: (on) => inTurn(controls.setTorch, on),
    setExposure: (asked) =>
      inTurn(async () => {
        const changes = asked !== exposure;
        exposure = await controls.setExposure(asked);
        if (changes) await newFrames(video);
        return exposure;
      }),
    focusAt: ({ x, y }) => inTurn(controls.focusAt, { x: x / video.clientWidth, y: y / video.clientHeight }),
  };

  const close = () =>
    inTurn(() => {
      stopTracks(stream);
      video.srcObject = null;
    });
  return { session, close };
}
