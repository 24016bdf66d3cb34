import fs from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

export const PORTRAIT_FEED = path.join(__dirname, '../.cache/portrait.mjpeg');

/** Red top left, green top right, blue bottom left, white bottom right: any turn or mirror shows. */
export function testCard(width: number, height: number): Sharp {
  const quarters = ['#f00', '#0f0', '#00f', '#fff'].map(
    (color, index) =>
      `<rect x="${(index % 2) * 50}%" y="${index < 2 ? 0 : 50}%" width="50%" height="50%" fill="${color}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${quarters.join('')}</svg>`,
    ),
  );
}

/** Chromium plays a file of JPEGs, in a loop, as its camera. */
export async function writeFeed(file: string, picture: Sharp): Promise<void> {
  const frame = await picture.jpeg({ quality: 90 }).toBuffer();
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(file, Buffer.concat([frame, frame]));
}

export function feedArguments(file: string): string[] {
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}
