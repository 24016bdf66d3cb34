// Scenes are squares of SVG. Their colours are lower-case hex, which is what exposure changes.
export const SIDE = 1600;

export const SHADE = { down: 'url(#down)', across: 'url(#across)', pool: 'url(#pool)' };

export const group = (...parts: string[]) => parts.join('');

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const shape = (path: string, fill: string, opacity = 1) =>
  `<path d="${path}" fill="${fill}" fill-rule="evenodd" opacity="${opacity}"/>`;

/** A shape that is lit from the left. */
export const solid = (path: string, fill: string) => shape(path, fill) + shape(path, SHADE.across);

export const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const placed = (x: number, y: number, drawing: string, { scale = 1, turn = 0 } = {}) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${drawing}</g>`;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Looks random, and is the same every time. */
export const oneOf = (colors: string[], seed: number) =>
  colors[Math.floor(Math.abs(Math.sin(seed * 12.9898) * 43758)) % colors.length] ?? 'none';
