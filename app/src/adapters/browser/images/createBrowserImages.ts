import { clamp } from '../../../domain/geometry';
import type { Images } from '../../../ports/Images';
import { readFile } from '../files/opfs';
import { transfer } from '../workers/connect';
import { createPool } from '../workers/createPool';
import { blankCanvas, cssFont } from './canvas';
import { firstFrame } from './firstFrame';
import type { ImagesWorker } from './images.worker';

export function createBrowserImages(): Images {
  const run = createPool<ImagesWorker>(
    clamp(navigator.hardwareConcurrency, 2, 4),
    () => new Worker(new URL('./images.worker', window.location.href)),
  );
  return {
    async thumbnail(source, kind, target) {
      if (kind === 'photo') return run((worker) => worker.thumbnail(source, target));
      const frame = await firstFrame(await readFile(source));
      return run((worker) => worker.thumbnail(transfer(frame, [frame]), target));
    },
    paint: (drawing, output) => run((worker) => worker.paint(drawing, output)),
    measureText(text) {
      const ruler = blankCanvas({ width: 1, height: 1 });
      ruler.font = cssFont(text);
      return ruler.measureText(text.text).width;
    },
  };
}
