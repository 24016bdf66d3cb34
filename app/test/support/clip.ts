const FRAME_SEC = 0.1;

/** An MP4 with a real container and empty frames: enough for whatever does not decode it. */
export async function clip({ seconds, width, height }) {
  const { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } =
    await import('mediabunny');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp9');
  output.addVideoTrack(source);
  await output.start();
  const decoderConfig = { codec: 'vp09.00.10.08', codedWidth: width, codedHeight: height };
  for (let frame = 0; frame < Math.round(seconds / FRAME_SEC); frame++) {
    await source.add(new EncodedPacket(new Uint8Array(16), 'key', frame * FRAME_SEC, FRAME_SEC), {
      decoderConfig,
    });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}
