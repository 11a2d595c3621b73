/** All PCM here is signed 16-bit little-endian stereo. */
export const SAMPLE_RATE_HZ = 44_100;
export const FRAME_SIZE_BYTES = 4;
export const FFMPEG_PCM_ARGS = ['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '2'];

/** A shorter run of zero frames is part of the signal. */
const MIN_GAP_FRAME_COUNT = SAMPLE_RATE_HZ / 100;

/** `getFrame` returns the left and the right sample, each between -1 and 1. */
export function generatePcm(durationMs: number, getFrame: (timeSeconds: number) => [number, number]): Buffer {
  const frameCount = (durationMs * SAMPLE_RATE_HZ) / 1000;
  const pcm = Buffer.alloc(frameCount * FRAME_SIZE_BYTES);
  for (let index = 0; index < frameCount; index++) {
    const [left, right] = getFrame(index / SAMPLE_RATE_HZ);
    pcm.writeInt16LE(Math.round(left * 32_767), index * FRAME_SIZE_BYTES);
    pcm.writeInt16LE(Math.round(right * 32_767), index * FRAME_SIZE_BYTES + 2);
  }
  return pcm;
}

function findAudibleRanges(pcm: Buffer): { startOffset: number; endOffset: number }[] {
  const ranges: ReturnType<typeof findAudibleRanges> = [];
  for (let offset = 0; offset + FRAME_SIZE_BYTES <= pcm.length; offset += FRAME_SIZE_BYTES) {
    if (pcm.readInt32LE(offset) === 0) {
      continue;
    }
    const lastRange = ranges.at(-1);
    if (lastRange && offset - lastRange.endOffset < MIN_GAP_FRAME_COUNT * FRAME_SIZE_BYTES) {
      lastRange.endOffset = offset + FRAME_SIZE_BYTES;
    } else {
      ranges.push({ startOffset: offset, endOffset: offset + FRAME_SIZE_BYTES });
    }
  }
  return ranges;
}

/** Returns the parts of `pcm` between gaps of at least 10 ms of silence. */
export function splitAtGaps(pcm: Buffer): Buffer[] {
  return findAudibleRanges(pcm).map(({ startOffset, endOffset }) => pcm.subarray(startOffset, endOffset));
}

export function trimSilence(pcm: Buffer): Buffer {
  const ranges = findAudibleRanges(pcm);
  return pcm.subarray(ranges[0]?.startOffset ?? 0, ranges.at(-1)?.endOffset ?? 0);
}
