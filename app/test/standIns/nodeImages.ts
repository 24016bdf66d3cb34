import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { UnreadableMediaError } from '../../src/domain/errors';
import { thumbnailSize } from '../../src/domain/media';

// Node decodes no video, so every clip gets this still.
const VIDEO_STILL = { create: { width: 64, height: 36, channels: 3, background: 'grey' } };

const escapeXml = (text) => text.replace(/[<&]/g, (character) => `&#${character.codePointAt(0)};`);

/** The Images port on libvips. */
export function nodeImages(root, files) {
  async function upright(source) {
    const bytes = fs.readFileSync(path.join(root, source));
    try {
      const { data, info } = await sharp(bytes).autoOrient().raw().toBuffer({ resolveWithObject: true });
      return { picture: sharp(data, { raw: info }), size: { width: info.width, height: info.height } };
    } catch (cause) {
      throw new UnreadableMediaError({ cause });
    }
  }

  const save = async (picture, target, quality = 0.8) =>
    files.write(
      target,
      await picture
        .flatten({ background: 'white' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer(),
    );

  async function toSvg(layer) {
    if (layer.kind === 'picture') {
      const { picture } = await upright(layer.path);
      const href = `data:image/png;base64,${(await picture.png({ compressionLevel: 1 }).toBuffer()).toString('base64')}`;
      return `<image href="${href}" width="${layer.width}" height="${layer.height}" preserveAspectRatio="none" transform="matrix(${layer.transform})"/>`;
    }
    if (layer.kind === 'text') {
      return `<text x="${layer.x}" y="${layer.y}" font-size="${layer.size}" font-family="sans-serif" fill="${layer.color}">${escapeXml(layer.text)}</text>`;
    }
    return layer.strokeWidth === null
      ? `<path d="${layer.d}" fill="${layer.color}"/>`
      : `<path d="${layer.d}" fill="none" stroke="${layer.color}" stroke-width="${layer.strokeWidth}" stroke-linecap="round"/>`;
  }

  return {
    async thumbnail(source, kind, target) {
      const { picture, size } =
        kind === 'photo' ? await upright(source) : { picture: sharp(VIDEO_STILL), size: VIDEO_STILL.create };
      await save(picture.resize(thumbnailSize(size)), target);
      return { width: size.width, height: size.height };
    },
    async paint({ width, height, layers }, { path: target, quality, thumbPath }) {
      const body = (await Promise.all(layers.map(toSvg))).join('');
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
      const picture = sharp(Buffer.from(svg), { unlimited: true });
      await save(picture.clone(), target, quality);
      if (thumbPath) await save(picture.resize(thumbnailSize({ width, height })), thumbPath);
    },
    measureText: ({ text, size }) => Array.from(text).length * size * 0.6,
  };
}
