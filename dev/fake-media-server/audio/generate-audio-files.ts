// Synthesizes the bundled piece and encodes it in each format. It needs FFmpeg on PATH.
// Usage: npx tsx dev/fake-media-server/audio/generate-audio-files.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_AUDIO_DIRECTORY, BUNDLED_DURATION_MS, SEGMENT_DURATION_MS } from './audio-files';

/** The lossless files are mono at this rate, to keep the repository small. */
const SAMPLE_RATE_HZ = 22_050;
const DURATION_SECONDS = BUNDLED_DURATION_MS / 1000;
const SEGMENT_SECONDS = SEGMENT_DURATION_MS / 1000;
const SEGMENT_COUNT = DURATION_SECONDS / SEGMENT_SECONDS;
const NOTE_SECONDS = 5;

/** MIDI note numbers: a bass note, then four chord tones. */
const CHORDS = [
  [41, 57, 60, 64, 69],
  [43, 59, 62, 67, 71],
  [40, 55, 62, 67, 71],
  [45, 60, 64, 67, 72],
  [38, 57, 60, 65, 69],
  [43, 59, 62, 65, 74],
  [36, 55, 60, 64, 71],
  [36, 55, 62, 64, 67],
];
const ARPEGGIO_INDEXES = [0, 1, 2, 3, 1, 2, 3, 2];

/** Adds a decaying tone. Its tail wraps to the start, so that consecutive tracks join without a click. */
function addNote(samples: Float32Array, midiNote: number, startSeconds: number, gain: number): void {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  for (let offset = 0; offset < NOTE_SECONDS * SAMPLE_RATE_HZ; offset += 1) {
    const seconds = offset / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * seconds;
    const envelope = Math.min(seconds / 0.012, 1) * Math.exp(-1.3 * seconds) * (1 - seconds / NOTE_SECONDS);
    const tone = Math.sin(phase + 0.9 * Math.exp(-3 * seconds) * Math.sin(phase));
    const index = (Math.round(startSeconds * SAMPLE_RATE_HZ) + offset) % samples.length;
    samples[index] = (samples[index] ?? 0) + gain * envelope * tone;
  }
}

function synthesizePiece(): Float32Array {
  const samples = new Float32Array(DURATION_SECONDS * SAMPLE_RATE_HZ);
  const barSeconds = DURATION_SECONDS / CHORDS.length;
  CHORDS.forEach(([bassNote = 0, ...chordNotes], barIndex) => {
    addNote(samples, bassNote, barIndex * barSeconds, 0.14);
    ARPEGGIO_INDEXES.forEach((noteIndex, stepIndex) => {
      const startSeconds = (barIndex + stepIndex / ARPEGGIO_INDEXES.length) * barSeconds;
      addNote(samples, chordNotes[noteIndex] ?? 0, startSeconds, stepIndex % 3 === 0 ? 0.1 : 0.07);
    });
  });
  return samples;
}

const AAC_OPTIONS = '-ar 44100 -c:a aac -b:a 40k';
const segmentTimes = Array.from({ length: SEGMENT_COUNT - 1 }, (_, index) => (index + 1) * SEGMENT_SECONDS);
const OUTPUT_OPTIONS = [
  '-c:a flac -sample_fmt s16 -compression_level 8 flac.flac',
  '-c:a alac -sample_fmt s16p -movflags +faststart alac.m4a',
  '-ar 44100 -c:a libmp3lame -b:a 48k mp3.mp3',
  `${AAC_OPTIONS} -movflags +faststart aac.m4a`,
  `${AAC_OPTIONS} aac.aac`,
  `${AAC_OPTIONS} -f segment -segment_format mpegts -segment_times ${segmentTimes.join(',')} hls/%d.mpegts`,
  `-c:a flac -sample_fmt s16 -frame_size 3150 -strict experimental -f hls -hls_time ${SEGMENT_SECONDS} ` +
    '-hls_segment_type fmp4 -hls_segment_filename hls/%d.mp4 hls/unused.m3u8',
];

rmSync(BUNDLED_AUDIO_DIRECTORY, { recursive: true, force: true });
mkdirSync(path.join(BUNDLED_AUDIO_DIRECTORY, 'hls'), { recursive: true });
const input = Buffer.from(synthesizePiece().buffer);
for (const outputOptions of OUTPUT_OPTIONS) {
  const options = `-v error -f f32le -ar ${SAMPLE_RATE_HZ} -ac 1 -i - -map 0 -bitexact ${outputOptions}`;
  execFileSync('ffmpeg', options.split(' '), { cwd: BUNDLED_AUDIO_DIRECTORY, input });
}
// The server writes its own playlists, and FFmpeg's last fragment is empty.
for (const fileName of ['unused.m3u8', `${SEGMENT_COUNT}.mp4`]) {
  rmSync(path.join(BUNDLED_AUDIO_DIRECTORY, 'hls', fileName), { force: true });
}
