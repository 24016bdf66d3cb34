import { CommonResolutions, VisionCamera, type CameraVideoOutput } from 'react-native-vision-camera';
import type { CameraSetup, Recording } from '../../../ports/Camera';
import { fileAt, plainPath } from '../files/locations';

export function createVideoOutput({ uhd, audio }: CameraSetup): CameraVideoOutput {
  return VisionCamera.createVideoOutput({
    targetResolution: uhd ? CommonResolutions.UHD_16_9 : CommonResolutions.FHD_16_9,
    enableAudio: audio,
  });
}

export async function startClip(
  output: CameraVideoOutput,
  { filePath, maxBytes }: { filePath: string; maxBytes: number },
): Promise<Omit<Recording, 'hasAudio'>> {
  // An iPhone would choose HEVC, which many browsers and receivers cannot play.
  if (output.getSupportedVideoCodecs().includes('h264')) await output.setOutputSettings({ codec: 'h264' });
  const recorder = await output.createRecorder({
    filePath: plainPath(fileAt(filePath)),
    maxFileSize: maxBytes,
  });
  // Android rejects a stop that comes after the clip has ended by itself.
  const stop = () => void recorder.stopRecording().catch(() => undefined);

  return new Promise((onStarted, onRefused) => {
    const finished = new Promise<void>((onFinished, onFailed) => {
      recorder
        .startRecording(() => onFinished(), onFailed)
        .then(() => onStarted({ stop, finished }), onRefused);
    });
  });
}
