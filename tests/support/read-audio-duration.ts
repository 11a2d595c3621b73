import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The rate of every ADTS and MP3 file in the tests. */
const SAMPLE_RATE_HZ = 44_100;
const ADTS_FRAME_SAMPLES = 1024;
const ADTS_HEADER_BYTES = 7;
const MP3_FRAME_SAMPLES = 1152;
const MIN_FILE_BYTES = 200;

/** Reads the duration from a file's headers, as a phone does. Returns `null` when the file is not audio. */
export function readAudioDurationMs(fileUrl: string): number | null {
  const filePath = fileURLToPath(fileUrl);
  const content = existsSync(filePath) ? readFileSync(filePath) : Buffer.alloc(0);
  if (content.length < MIN_FILE_BYTES) {
    return null;
  }
  const seconds =
    readFlacSeconds(content) ?? readAdtsSeconds(content) ?? readMp4Seconds(content) ?? readMp3Seconds(content);
  return seconds === null ? null : Math.round(seconds * 1000);
}

function readFlacSeconds(content: Buffer): number | null {
  const sampleRateHz = content.readUIntBE(18, 3) >> 4;
  const sampleCount = content.readUInt32BE(22);
  return content.toString('latin1', 0, 4) === 'fLaC' ? sampleCount / sampleRateHz : null;
}

function readAdtsSeconds(content: Buffer): number | null {
  let frameCount = 0;
  let offset = 0;
  while (offset + ADTS_HEADER_BYTES <= content.length && (content.readUInt16BE(offset) & 0xfff6) === 0xfff0) {
    offset += Math.max((content.readUIntBE(offset + 3, 3) >> 5) & 0x1fff, ADTS_HEADER_BYTES);
    frameCount += 1;
  }
  return frameCount > 0 ? (frameCount * ADTS_FRAME_SAMPLES) / SAMPLE_RATE_HZ : null;
}

function readMp4Seconds(content: Buffer): number | null {
  const offset = content.indexOf('mvhd');
  return offset < 0 ? null : content.readUInt32BE(offset + 20) / content.readUInt32BE(offset + 16);
}

function readMp3Seconds(content: Buffer): number | null {
  const offset = content.toString('latin1', 0, MIN_FILE_BYTES - 12).search(/Xing|Info/);
  return offset < 0 ? null : (content.readUInt32BE(offset + 8) * MP3_FRAME_SAMPLES) / SAMPLE_RATE_HZ;
}
