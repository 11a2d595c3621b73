import { existsSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../../support/cleanup';
import { waitUntil } from '../../support/wait-until';
import { startProgram } from '../external-program';
import { FRAME_SIZE_BYTES, SAMPLE_RATE_HZ } from './pcm';

export interface AudioRecorder {
  /** The environment in which a program plays into the recording. */
  env: NodeJS.ProcessEnv;
  /** Records one more second, so that buffered audio arrives, and returns the whole recording. */
  finishRecording: () => Promise<Buffer>;
}

/** Starts a private PulseAudio server with a null sink, which consumes audio in real time, and records that sink. */
export async function startAudioRecorder(): Promise<AudioRecorder> {
  const directory = createTemporaryDirectory();
  const socketPath = path.join(directory, 'pulse.sock');
  const env = { ...process.env, HOME: directory, XDG_RUNTIME_DIR: directory, PULSE_SERVER: `unix:${socketPath}` };
  const serverArgs = [
    ...['-n', '--daemonize=no', '--exit-idle-time=-1', '--use-pid-file=no'],
    ...['-L', `module-null-sink sink_name=test format=s16le rate=${SAMPLE_RATE_HZ} channels=2 norewinds=1`],
    ...['-L', `module-native-protocol-unix socket=${socketPath}`],
  ];
  await startProgram('pulseaudio', serverArgs, env);
  await waitUntil(() => existsSync(socketPath));

  const formatArgs = ['--format=s16le', `--rate=${SAMPLE_RATE_HZ}`, '--channels=2'];
  const recorder = await startProgram('parec', ['-d', 'test.monitor', '--latency-msec=50', ...formatArgs], env);
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  recorder.stdout?.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    sizeBytes += chunk.length;
  });
  await waitUntil(() => sizeBytes > 0);

  return {
    env,
    async finishRecording() {
      const finalSizeBytes = sizeBytes + SAMPLE_RATE_HZ * FRAME_SIZE_BYTES;
      await waitUntil(() => sizeBytes >= finalSizeBytes);
      return Buffer.concat(chunks);
    },
  };
}
