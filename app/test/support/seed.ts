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

export async function addPhoto(
  { library, ports },
  projectId,
  { bytes, capturedAt = ports.now().toISOString(), ...facts } = {},
) {
  const staged = library.intake.stage({ projectId, format: 'jpg', capturedAt, origin: 'copy' });
  await ports.files.write(staged.filePath, bytes ?? (await jpeg()));
  return library.intake.add(staged, { ...(await library.intake.inspect(staged)), ...facts });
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
