import path from 'node:path';
import sharp from 'sharp';

const INK = '#111113';

// A folder that is also a camera, with a lens ring in the projects' colours.
const ring = ['#1384FF', '#009E5D', '#FFD43B', '#DF322B']
  .map(
    (color, quarter) =>
      `<circle r="118" fill="none" stroke="${color}" stroke-width="40" stroke-dasharray="165 577" transform="rotate(${quarter * 90 - 85})"/>`,
  )
  .join('');
const mark = `
  <path fill="#F5F5F7" d="M-310-186q0-64 64-64h138q30 0 50 22l26 30q16 18 42 18h236q64 0 64 64v302q0 64-64 64h-492q-64 0-64-64z"/>
  <g transform="translate(0 36)"><circle r="164" fill="${INK}"/>${ring}<circle r="72" fill="#F5F5F7"/></g>
  <circle cx="232" cy="-104" r="22" fill="${INK}"/>`;

const ground = (corner: number) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="${INK}"/>`;

const ICONS = {
  icon: ground(0) + mark,
  splash: ground(230) + mark,
  // Android masks all but the middle two thirds.
  'adaptive-icon': `<g transform="scale(0.72)">${mark}</g>`,
};

for (const [name, body] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(__dirname, '../../app/assets', `${name}.png`));
}
