import { expect, test } from '@playwright/test';
import exifr from 'exifr';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { contentOf } from '../../app/src/formats/content';
import { withoutLocation } from '../../app/src/formats/location/withoutLocation';

const SHOT_AT = new Date('2016-02-02T17:51:27Z');
/** As ISO 6709 writes it. */
const POSITION = /[+-]\d\d\.\d{3,}[+-]\d{3}\.\d{3,}/;

async function withCopy(name: string, format) {
  const original = fs.readFileSync(path.join(process.env.SAMPLES, name));
  const content = await withoutLocation(contentOf(new Uint8Array(original)), format, SHOT_AT);
  return [original, Buffer.from(await content.read(0, content.size))];
}

async function readMovie(bytes: Buffer) {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
  const packets = createHash('sha256');
  for (const track of [...(await input.getVideoTracks()), ...(await input.getAudioTracks())]) {
    for await (const { data } of new EncodedPacketSink(track).packets()) packets.update(data);
  }
  const rotation = await (await input.getPrimaryVideoTrack()).getRotation();
  const { date, creationTime } = await input.getMetadataTags();
  return { packets: packets.digest('hex'), rotation, shotAt: date ?? creationTime };
}

test("a camera's JPEG loses its position and keeps its pixels", async () => {
  const [original, copy] = await withCopy('import/DSCN0010.jpg', 'jpg');
  expect(await exifr.gps(original)).toHaveProperty('latitude');
  expect(await exifr.gps(copy)).toBeUndefined();
  expect((await sharp(copy).raw().toBuffer()).equals(await sharp(original).raw().toBuffer())).toBe(true);
});

test("an iPhone's HEIC keeps only its time and orientation, and its pictures", async () => {
  const [original, copy] = await withCopy('import/iphone_13_pro_max.HEIC', 'heic');
  expect(await exifr.parse(original)).toMatchObject({ Make: 'Apple', Orientation: 'Rotate 90 CW' });
  expect(await exifr.parse(copy)).toEqual({
    Orientation: 'Rotate 90 CW',
    ExifVersion: '2.3.2',
    DateTimeOriginal: SHOT_AT,
    OffsetTimeOriginal: expect.any(String),
  });
  expect(copy.filter((byte, index) => byte !== original[index]).length).toBeLessThan(5000);
});

for (const name of ['ios9.mov', 'sideways movie.mov']) {
  test(`${name} loses its position and keeps its picture, sound, rotation and time`, async () => {
    const [original, copy] = await withCopy(`video/${name}`, 'mov');
    expect([original, copy].map((bytes) => POSITION.test(bytes.toString('latin1')))).toEqual([true, false]);
    expect(await readMovie(copy)).toEqual({ ...(await readMovie(original)), shotAt: SHOT_AT });
  });
}
