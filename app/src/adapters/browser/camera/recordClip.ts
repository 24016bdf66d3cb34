import type { ByteSink } from '../../../ports/bytes';
import type { Recording } from '../../../ports/Camera';

const SLICE_MS = 500;
const BITS_PER_PIXEL = 5;

const WEBM = { format: 'webm', video: 'vp8', audio: 'opus' } as const;
const CHOICES = [
  { format: 'mp4', video: 'avc1', audio: 'mp4a.40.2' },
  { format: 'mp4', video: 'avc1', audio: 'opus' },
  WEBM,
] as const;

function mimeType({ format, video, audio }: (typeof CHOICES)[number], hasAudio: boolean) {
  return `video/${format};codecs=${hasAudio ? `${video},${audio}` : video}`;
}

/** The most widely playable kind of clip that this browser records. */
export const CLIP = CHOICES.find((choice) => MediaRecorder.isTypeSupported(mimeType(choice, true))) ?? WEBM;

/** Writes each slice as it comes, so that memory does not grow and a crash keeps the clip so far. */
export async function recordClip(stream: MediaStream, sink: ByteSink, maxBytes: number): Promise<Recording> {
  try {
    const tracks = stream.getTracks().filter(({ readyState }) => readyState === 'live');
    const hasAudio = tracks.some(({ kind }) => kind === 'audio');
    const { width = 0, height = 0 } = stream.getVideoTracks()[0]?.getSettings() ?? {};
    const options = {
      mimeType: mimeType(CLIP, hasAudio),
      videoBitsPerSecond: width * height * BITS_PER_PIXEL,
      // An MP4 is handed over only at its key frames.
      videoKeyFrameIntervalDuration: 1000,
    };
    const recorder = new MediaRecorder(new MediaStream(tracks), options);
    const stop = () => recorder.stop();

    let room = maxBytes;
    let writing = Promise.resolve();
    recorder.ondataavailable = ({ data }) => {
      writing = writing.then(async () => sink.write(new Uint8Array(await data.arrayBuffer())));
      writing.catch(stop);
      room -= data.size;
      if (room < data.size) stop();
    };
    const stopped = new Promise((resolve) => (recorder.onstop = resolve));

    await new Promise((resolve, reject) => {
      recorder.onstart = resolve;
      void stopped.then(() => reject(new Error('The recorder stopped before it started')));
      recorder.start(SLICE_MS);
    });
    return { hasAudio, stop, finished: stopped.then(() => writing).finally(() => sink.close()) };
  } catch (failure) {
    await sink.abort();
    throw failure;
  }
}
