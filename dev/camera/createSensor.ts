import type { Size } from '@photo-organizer/app/src/domain/geometry';
import type { Tour } from './createTour';
import { exposeScene } from './scenes/exposeScene';
import { SIDE } from './scenes/shapes';

const FRAME_MS = 60;

interface Optics extends Size {
  zoom: number;
  torch: boolean;
  gain: number;
}

/** A canvas that shows the tour as a hand-held camera would see it. */
export function createSensor(tour: Tour, optics: () => Optics) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { alpha: false });
  let exposed: { svg: string; picture: Promise<OffscreenCanvas> } | undefined;

  async function draw() {
    const view = tour.view();
    const { width, height, zoom, torch, gain } = optics();
    const svg = exposeScene(view, gain, torch);
    if (exposed?.svg !== svg) exposed = { svg, picture: rasterise(svg) };
    const { picture } = exposed;
    const scene = await picture;
    // A newer exposure may have overtaken this one.
    if (!context || exposed.picture !== picture) return;
    if (canvas.width !== width) Object.assign(canvas, { width, height });

    const longSide = Math.max(width, height);
    const side = Math.round(longSide * zoom * 1.02);
    const sway = (periodMs: number) => Math.sin(performance.now() / periodMs) * longSide * 0.008;
    context.drawImage(
      scene,
      Math.round((width - side) / 2 + sway(1900)),
      Math.round((height - side) / 2 + sway(1300)),
      side,
      side,
    );
    drawMark(context, Math.min(width, height) / 100);
  }

  const { width, height } = optics();
  return {
    canvas: Object.assign(canvas, { width, height }),
    draw,
    async runWhile(isLive: () => boolean) {
      while (isLive()) {
        const began = performance.now();
        await draw();
        // Larger frames come less often, which leaves a slow computer time to record them.
        const load = Math.max(1, (canvas.width * canvas.height) / SIDE ** 2);
        await new Promise((resolve) => setTimeout(resolve, FRAME_MS * load));
        tour.pass(performance.now() - began);
      }
    },
  };
}

async function rasterise(svg: string): Promise<OffscreenCanvas> {
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();
  const picture = new OffscreenCanvas(SIDE, SIDE);
  picture.getContext('2d', { alpha: false })?.drawImage(image, 0, 0);
  return picture;
}

function drawMark(context: CanvasRenderingContext2D, unit: number) {
  context.beginPath();
  context.roundRect(3 * unit, 3 * unit, 25 * unit, 4.6 * unit, 2.3 * unit);
  context.fillStyle = 'rgba(0, 0, 0, 0.55)';
  context.fill();
  context.fillStyle = '#f0f0f0';
  context.font = `600 ${2.3 * unit}px system-ui, sans-serif`;
  context.textAlign = 'center';
  context.fillText('Stand-in camera', 15.5 * unit, 6.1 * unit, 22 * unit);
}
