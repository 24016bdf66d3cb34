import type { MediaFormat } from '../domain/media';
import { tagAt, viewOf } from './binary';
import type { Content } from './content';

const HEAD_SIZE = 256;

/** MP4, MOV and HEIC share one container. Its first box lists the standards that the file follows. */
function formatOfBrands(head: Uint8Array): MediaFormat | null {
  const brands = tagAt(head, 8, viewOf(head).getUint32(0) - 8).match(/.{4}/gs) ?? [];
  const has = (pattern: RegExp) => brands.some((brand) => pattern.test(brand));
  if (has(/^hei[cxms]|^hev[cx]/)) return 'heic';
  // AVIF and other stills, and Canon's raw files, would otherwise pass for videos.
  if (has(/^avi[fs]|^m[is]f1|^crx /) || /^M4[ABP] /.test(brands[0] ?? '')) return null;
  return brands[0] === 'qt  ' ? 'mov' : 'mp4';
}

/** What a file is by its first bytes, whatever its name says. Null for a kind that the library does not hold. */
export async function sniffFormat(source: Content): Promise<MediaFormat | null> {
  const head = await source.read(0, HEAD_SIZE);
  if (tagAt(head, 0, 3) === '\xff\xd8\xff') return 'jpg';
  if (tagAt(head, 0, 8) === '\x89PNG\r\n\x1a\n') return 'png';
  if (tagAt(head, 0) === 'RIFF' && tagAt(head, 8) === 'WEBP') return 'webp';
  if (tagAt(head, 0) === '\x1a\x45\xdf\xa3') return 'webm';
  if (tagAt(head, 4) === 'ftyp') return formatOfBrands(head);
  // QuickTime files may leave the list out.
  return /^(moov|mdat|wide|free|skip)$/.test(tagAt(head, 4)) ? 'mov' : null;
}
