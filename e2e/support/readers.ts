// Other people's readers for the files that the app writes.
import { parse } from 'csv-parse/sync';
import { buffer as drain } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { fromBufferPromise } from 'yauzl';

/** The entries in their order. Throws if a checksum is wrong. */
export async function readZip(zip: Buffer) {
  const archive = await fromBufferPromise(zip, { lazyEntries: true, strictFileNames: true });
  const entries = [];
  for await (const entry of archive.eachEntry()) {
    const buffer = await drain(await archive.openReadStreamPromise(entry));
    if (crc32(buffer) !== entry.crc32) throw new Error(`${entry.fileName} has a wrong checksum`);
    entries.push({ name: entry.fileName, modifiedAt: entry.getLastModDate(), buffer });
  }
  return entries;
}

/** One object a row, keyed by the header. */
export function readCsv(csv: Buffer, delimiter = ',') {
  return parse<Record<string, string>>(csv, { bom: true, columns: true, delimiter });
}

/** `pictures` are PNGs. Text in a script that the embedded font lacks is among them. */
export async function readPdf(pdf: Buffer) {
  const { extractImages, extractText, getDocumentProxy } = await import('unpdf');
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const pages = [];
  for (const [index, text] of (await extractText(document)).text.entries()) {
    const images = await extractImages(document, index + 1);
    const pictures = images.map(({ data, ...raw }) =>
      sharp(data, { raw }).png({ compressionLevel: 1 }).toBuffer(),
    );
    pages.push({ text, pictures: await Promise.all(pictures) });
  }
  return {
    pages,
    text: pages.map(({ text }) => text).join('\n'),
    pictures: pages.flatMap(({ pictures }) => pictures),
  };
}
