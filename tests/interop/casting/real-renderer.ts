import type { ChildProcess } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { systemClock, waitForDelay } from '../../../app/src/adapters/clock';
import { fetchDeviceDescription } from '../../../app/src/features/casting/upnp/device-description';
import { createRendererClient, type RendererClient } from '../../../app/src/features/casting/upnp/renderer-client';
import { parseLocationUrl, SEARCH_MESSAGE } from '../../../app/src/features/casting/upnp/ssdp-messages';
import { createTemporaryDirectory } from '../../support/cleanup';
import { createNodeFetch } from '../../support/node-fetch';
import { waitUntil } from '../../support/wait-until';
import { startProgram } from '../external-program';
import { NAMESPACE_INTERFACE } from './network-namespace';
import { startNodeSsdpClient } from './node-ssdp-client';

export const RENDERER_PROGRAMS = ['gmediarender', 'rygel'] as const;
export const RENDERER_NAME = 'Test Speaker';

/** Decodes in real time and discards the audio. */
const AUDIO_SINK = 'fakesink sync=true';
const SEARCH_INTERVAL_MS = 500;

const PROGRAM_ARGS = {
  gmediarender: ['-I', NAMESPACE_INTERFACE, '-f', RENDERER_NAME, '--gstout-audiopipe', AUDIO_SINK],
  rygel: ['-n', NAMESPACE_INTERFACE],
};

/** Rygel ignores plugin settings in a file that its command line names, so this goes into `XDG_CONFIG_HOME`. */
const RYGEL_CONFIGURATION = `[Playbin]
enabled=true
title=${RENDERER_NAME}
audio-sink=${AUDIO_SINK}
[MediaExport]
enabled=false
`;

export interface RealRenderer {
  process: ChildProcess;
  /** A second controller, which reads the renderer's state. */
  client: RendererClient;
}

/** Resolves when `program` answers a search. */
export async function startRealRenderer(program: (typeof RENDERER_PROGRAMS)[number]): Promise<RealRenderer> {
  const homeDirectory = createTemporaryDirectory();
  await writeFile(path.join(homeDirectory, 'rygel.conf'), RYGEL_CONFIGURATION);
  const environment = {
    ...process.env,
    HOME: homeDirectory,
    XDG_CACHE_HOME: homeDirectory,
    XDG_CONFIG_HOME: homeDirectory,
    // Rygel must not register on the user's own session bus.
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
  };
  const rendererProcess = await startProgram(program, PROGRAM_ARGS[program], environment);
  rendererProcess.stdout?.resume();

  const fetch = createNodeFetch(systemClock);
  const description = await fetchDeviceDescription(fetch, await waitForLocationUrl());
  if (!description) {
    throw new Error(`The description of ${program} is not that of a renderer`);
  }
  return { process: rendererProcess, client: createRendererClient(fetch, description) };
}

async function waitForLocationUrl(): Promise<string> {
  const ssdpClient = await startNodeSsdpClient();
  let locationUrl = '';
  ssdpClient.subscribe((datagram) => (locationUrl ||= parseLocationUrl(datagram) ?? ''));
  await waitUntil(async () => {
    await ssdpClient.sendDatagram(SEARCH_MESSAGE);
    await waitForDelay(systemClock, SEARCH_INTERVAL_MS);
    return locationUrl !== '';
  }, 40_000);
  return locationUrl;
}
