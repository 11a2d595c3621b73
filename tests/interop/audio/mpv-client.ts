import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createEventEmitter, type EventSource } from '../../../app/src/utilities/event-emitter';
import { createTemporaryDirectory, registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/wait-until';
import { startProgram } from '../external-program';
import { SAMPLE_RATE_HZ } from './pcm';

const MPV_ARGS = [
  ...['--no-config', '--idle=yes', '--no-video', '--no-terminal', '--ytdl=no', '--load-scripts=no'],
  ...['--gapless-audio=yes', '--prefetch-playlist=yes', '--cache=yes', '--ao=pulse'],
  ...['--audio-format=s16', `--audio-samplerate=${SAMPLE_RATE_HZ}`, '--audio-channels=stereo'],
];

export type MpvEvent =
  | { event: 'start-file' | 'playback-restart' }
  | { event: 'end-file'; reason: 'eof' | 'stop' | 'quit' | 'error' | 'redirect' }
  | { event: 'property-change'; name: string; data?: unknown };

interface MpvReply {
  request_id: number;
  error: string;
}

export interface MpvClient extends EventSource<MpvEvent> {
  /** Takes positional or named arguments. mpv runs commands in the order sent. */
  sendCommand: (command: unknown[] | Record<string, string>) => Promise<void>;
}

/** Starts mpv and connects to its JSON IPC socket. */
export async function startMpv(env: NodeJS.ProcessEnv): Promise<MpvClient> {
  const socketPath = path.join(createTemporaryDirectory(), 'mpv.sock');
  await startProgram('mpv', [...MPV_ARGS, `--input-ipc-server=${socketPath}`], env);
  await waitUntil(() => existsSync(socketPath));
  const socket = connect(socketPath);
  await once(socket, 'connect');
  registerCleanup(() => socket.destroy());

  const events = createEventEmitter<MpvEvent>();
  const replyHandlers = new Map<number, (reply: MpvReply) => void>();
  createInterface({ input: socket }).on('line', (line) => {
    const message = JSON.parse(line) as MpvEvent | MpvReply;
    if ('event' in message) {
      events.emit(message);
    } else {
      replyHandlers.get(message.request_id)?.(message);
    }
  });

  return {
    subscribe: events.subscribe,
    async sendCommand(command) {
      const requestId = replyHandlers.size + 1;
      const pendingReply = new Promise<MpvReply>((resolve) => replyHandlers.set(requestId, resolve));
      socket.write(`${JSON.stringify({ command, request_id: requestId })}\n`);
      const { error } = await pendingReply;
      if (error !== 'success') {
        throw new Error(`mpv answered request_id ${requestId} with error "${error}"`);
      }
    },
  };
}
