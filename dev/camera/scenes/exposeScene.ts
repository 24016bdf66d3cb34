import { SIDE } from './shapes';
import type { View } from './views';

/** Daylight is so much stronger than a room's light that a plain photo loses the sky. */
const DAYLIGHT = 2.1;
const TORCH = 1.5;
const GAMMA = 2.2;

const SHADES = `
  <linearGradient id="down" x2="0" y2="1"><stop stop-opacity=".3"/><stop offset="1" stop-opacity="0"/></linearGradient>
  <linearGradient id="across"><stop offset=".35" stop-opacity="0"/><stop offset="1" stop-opacity=".24"/></linearGradient>
  <radialGradient id="pool"><stop offset=".3" stop-opacity=".34"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <radialGradient id="lens" r=".75"><stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".36"/></radialGradient>`;

function lit(drawing: string, gain: number): string {
  const level = (hex: string) => Math.min(255, Math.round(parseInt(hex, 16) * gain ** (1 / GAMMA)));
  return drawing.replace(
    /#([\da-f]{2})([\da-f]{2})([\da-f]{2})/g,
    (_, r: string, g: string, b: string) => `rgb(${[r, g, b].map(level).join()})`,
  );
}

/** The view as an SVG, with every colour as a sensor would see it under this much light. */
export function exposeScene(
  { inside, outside = '', crop = [0, 0, SIDE] }: View,
  gain: number,
  torch: boolean,
): string {
  const [x, y, side] = crop;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="${x} ${y} ${side} ${side}">
    ${SHADES}${lit(outside, gain * DAYLIGHT)}${lit(inside, torch ? gain * TORCH : gain)}
    <rect x="${x}" y="${y}" width="${side}" height="${side}" fill="url(#lens)"/>
  </svg>`;
}
