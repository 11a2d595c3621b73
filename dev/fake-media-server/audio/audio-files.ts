import path from 'node:path';

export interface AudioFile {
  path: string;
  /** The file extension. */
  container: string;
  codec: string;
  durationMs: number;
  /** A directory with this file's 3 s MPEG-TS segments, `0.ts` onwards. Defaults to the bundled segments. */
  hlsDirectory?: string;
}

export const BUNDLED_AUDIO_DIRECTORY = path.join(__dirname, 'files');
export const BUNDLED_DURATION_MS = 30_000;
export const SEGMENT_DURATION_MS = 3_000;

function describeBundledFile(codec: string, container: string): AudioFile {
  const filePath = path.join(BUNDLED_AUDIO_DIRECTORY, `${codec}.${container}`);
  return { path: filePath, container, codec, durationMs: BUNDLED_DURATION_MS };
}

/** One piece in each format, written by `generate-audio-files.ts`. */
export const AUDIO_FILES = {
  flac: describeBundledFile('flac', 'flac'),
  alac: describeBundledFile('alac', 'm4a'),
  mp3: describeBundledFile('mp3', 'mp3'),
  aac: describeBundledFile('aac', 'm4a'),
  adts: describeBundledFile('aac', 'aac'),
};

/** Returns the path of HLS segment `index`. Index -1 is the initialization segment of a fragmented MP4 stream. */
export function getSegmentPath(audioFile: AudioFile, container: string, index: number): string {
  if (audioFile.hlsDirectory !== undefined) {
    return path.join(audioFile.hlsDirectory, `${index}.${container}`);
  }
  const baseName = index < 0 ? 'init' : index % (BUNDLED_DURATION_MS / SEGMENT_DURATION_MS);
  // Tools would read the extension `ts` as TypeScript.
  return path.join(BUNDLED_AUDIO_DIRECTORY, 'hls', `${baseName}.${container === 'ts' ? 'mpegts' : 'mp4'}`);
}
