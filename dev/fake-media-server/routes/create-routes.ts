import type { Routes } from '../http/route';
import type { FakeServerState } from '../state/fake-server-state';
import { createAudioRoutes } from './audio-routes';
import { createAuthenticationRoutes } from './authentication-routes';
import { createHlsRoutes } from './hls-routes';
import { createItemRoutes } from './item-routes';
import { createPlaybackReportRoutes } from './playback-report-routes';
import { createPlaylistRoutes } from './playlist-routes';
import { createSystemRoutes } from './system-routes';
import { createUserDataRoutes } from './user-data-routes';

export function createRoutes(state: FakeServerState): Routes {
  return {
    ...createSystemRoutes(state),
    ...createAuthenticationRoutes(state),
    ...createItemRoutes(state),
    ...createAudioRoutes(state),
    ...createHlsRoutes(state),
    ...createUserDataRoutes(state),
    ...createPlaybackReportRoutes(state),
    ...createPlaylistRoutes(state),
  };
}
