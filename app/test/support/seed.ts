import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import sharp from 'sharp';

let made = 0;

/** A JPEG unlike any other that this makes. */
export async function jpeg({ width = 60, height = 80 } = {}) {
  made++;
  const background = { r: (made * 40) % 256, g: (Math.floor(made / 6) * 40) % 256, b: (made * 7) % 256 };
  const picture = sharp({ create: { width, height, channels: 3, background } });
  return new Uint8Array(
    await picture
      .withExif({ IFD0: { ImageDescription: String(made) } })
      .jpeg()
      .toBuffer(),
  );
}

const FRAMES_A_SECOND = 10;

/**
 * An MP4 unlike any other that this makes. The container is real, and its frames are filler. The size is
 * as stored, before `rotation`. A `fragmented` one is laid out as a recorder writes it, a second at a time.
 */
export async function clip({
  seconds = 2,
  width = 1920,
  height = 1080,
  rotation = 0,
  date,
  fragmented = false,
} = {}) {
  const format = new Mp4OutputFormat({ fastStart: fragmented && 'fragmented' });
  const output = new Output({ format, target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(track, { rotation });
  if (date) output.setMetadataTags({ date });
  await output.start();
  const filler = new Uint8Array(new Uint32Array(16).fill(++made).buffer);
  for (let frame = 0; frame < Math.round(seconds * FRAMES_A_SECOND); frame++) {
    await track.add(new EncodedPacket(filler, 'key', frame / FRAMES_A_SECOND, 1 / FRAMES_A_SECOND), {
      decoderConfig: { codec: 'vp8', codedWidth: width, codedHeight: height },
    });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

export async function addPhoto(
  { library, ports },
  projectId,
  { bytes, format = 'jpg', origin = 'copy', capturedAt = ports.now().toISOString(), ...facts } = {},
) {
  const staged = library.intake.stage({ projectId, format, capturedAt, origin });
  await ports.files.write(staged.filePath, bytes ?? (await jpeg()));
  return library.intake.add(staged, { ...(await library.intake.inspect(staged)), ...facts });
}

export async function addVideo(app, projectId, { bytes, ...facts } = {}) {
  return addPhoto(app, projectId, { format: 'mp4', bytes: bytes ?? (await clip()), ...facts });
}

/** `photos` is a count, or each photo's facts. Counted photos are a minute apart, oldest first. */
export async function addProject(app, name, { photos = 0, locked = false } = {}) {
  const project = await app.library.projects.create({ name, color: '#1384FF', locked });
  const facts = Array.isArray(photos)
    ? photos
    : Array.from({ length: photos }, (_, index) => ({
        capturedAt: new Date(2025, 2, 10, 9, index).toISOString(),
      }));
  const items = [];
  for (const photo of facts) items.push(await addPhoto(app, project.id, photo));
  return { ...project, items };
}

/** The facts of a photo that was shot at this local time. */
export const on = (...time) => ({ capturedAt: new Date(...time).toISOString() });

/** Quicker than `addProject` for many, as it makes no thumbnails. */
export async function addBurst(
  { library, ports },
  projectId,
  count,
  capturedAt = '2025-03-10T09:00:00.000Z',
) {
  const bytes = await jpeg();
  const shots = Array.from({ length: count }, () =>
    library.intake.stage({ projectId, format: 'jpg', capturedAt, origin: 'capture' }),
  );
  for (const staged of shots.toReversed()) {
    await ports.files.write(staged.filePath, bytes);
    await library.intake.add(staged, { width: 60, height: 80 });
  }
  return shots.map(({ id }) => id).reverse();
}
