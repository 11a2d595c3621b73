import type { CastErrorReason } from '../../../app/src/features/casting/cast-error';
import { createCastService } from '../../../app/src/features/casting/cast-service';
import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import type { AlbumDefinition } from '../../../dev/fake-media-server/library-definition';
import { createFakeSsdpClient } from '../../../dev/fake-renderer/fake-ssdp-client';
import { type FakeRendererOptions, startFakeRenderer } from '../../../dev/fake-renderer/start-fake-renderer';
import { registerCleanup } from '../../support/cleanup';
import { createTrackNames, startPlaybackTest } from '../playback/start-playback-test';

export const TRACK_DURATION_MS = 30_000;
/** Covers a renderer's start of a track and the seek that follows. */
export const START_WAIT_MS = 2000;
/** An action is lost when its request and the immediate retry are. */
export const REQUESTS_PER_LOST_ACTION = 2;

interface CastTestOptions {
  kind?: ServerKind;
  album?: AlbumDefinition;
  renderer?: FakeRendererOptions;
}

/** Returns the 30 s tracks `a1` to `a4`. */
export function createCastAlbum(fields?: Partial<AlbumDefinition>): AlbumDefinition {
  return { name: 'a', tracks: createTrackNames('a', 4).map((name) => ({ name })), ...fields };
}

/** Starts a server, a renderer, and an app that plays the server's album on the phone. They share a frozen clock. */
export async function startCastTest(options: CastTestOptions = {}) {
  const { kind, album = createCastAlbum() } = options;
  const ssdpClient = createFakeSsdpClient();
  const playbackTest = await startPlaybackTest({ kind, albums: [album], ssdpClient });
  const { adapters, playback, runAction, session } = playbackTest;
  const { advanceTime } = adapters.clock;
  const casting = createCastService({ session, adapters, playback });
  const failureReasons: CastErrorReason[] = [];
  casting.failures.subscribe(({ reason }) => failureReasons.push(reason));

  async function addRenderer(rendererOptions?: FakeRendererOptions) {
    const fakeRenderer = await startFakeRenderer({ clock: adapters.clock, ...rendererOptions });
    registerCleanup(fakeRenderer.close);
    ssdpClient.responders.push(fakeRenderer);
    return fakeRenderer;
  }

  const renderer = await addRenderer(options.renderer);

  async function discoverTargetId(name = renderer.settings.name): Promise<string> {
    const stopDiscovery = casting.startDiscovery();
    await adapters.waitForIdle();
    stopDiscovery();
    const target = casting.store.getState().targets.find((candidate) => candidate.name === name);
    if (!target) {
      throw new RangeError(`No target has name "${name}"`);
    }
    return target.id;
  }

  /** Selects a renderer, and lets it start the current track. */
  async function startCasting(name?: string): Promise<void> {
    await casting.selectTarget(await discoverTargetId(name));
    await advanceTime(START_WAIT_MS);
  }

  /** Lets `durationMs` pass for the renderer while no timer of the app runs, then opens the app. */
  async function suspendApp(durationMs: number): Promise<void> {
    await runAction(() => adapters.appStateMonitor.setState('background'));
    adapters.clock.shiftWallClock(durationMs);
    await runAction(() => adapters.appStateMonitor.setState('foreground'));
  }

  await playbackTest.playTracks(album.tracks.map(({ name }) => name));

  return {
    ...playbackTest,
    casting,
    renderer,
    ssdpClient,
    failureReasons,
    addRenderer,
    advanceTime,
    discoverTargetId,
    startCasting,
    suspendApp,
    getPositionMs: () => playback.progressStore.getState().positionMs,
    getTargetNames: () => casting.store.getState().targets.map(({ name }) => name),
    getActionCount: (action: string) => renderer.requests.filter((request) => request.action === action).length,
    getStartedNames: () =>
      playbackTest.listenEvents.filter(({ type }) => type === 'start').map(({ track }) => track.name),
  };
}
