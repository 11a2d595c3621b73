const SAMPLES_PER_FRAME = 1024;
const SAMPLE_RATE_HZ = 44_100;

/** Loops or cuts a 44.1 kHz ADTS stream to `durationMs`, at frame boundaries. */
export function resizeAdts(stream: Buffer, durationMs: number): Buffer {
  const frameCount = Math.ceil(((durationMs / 1000) * SAMPLE_RATE_HZ) / SAMPLES_PER_FRAME);
  const frames: Buffer[] = [];
  let offset = 0;
  while (frames.length < frameCount) {
    // The frame length is bits 30 to 42 of the header.
    const frameLength = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    frames.push(stream.subarray(offset, offset + frameLength));
    offset = (offset + frameLength) % stream.length;
  }
  return Buffer.concat(frames);
}
