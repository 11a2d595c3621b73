import { waitFor } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { renderTestApp } from '../support/render-test-app';
import { findControl, pressControl, waitForPlayingTitle } from '../support/screen-actions';
import { SERVER_KINDS, startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

describe.each(SERVER_KINDS)('an album on %s', (kind) => {
  async function playAlbumFromHome() {
    const server = await startTestServer({ kind, library: createNumberedLibrary(1, 3) });
    const app = await renderTestApp({ accounts: [server] });
    await pressControl(/^Album 1/);
    await pressControl('Play');
    await waitForPlayingTitle(app, 'Track 1.1');
    await waitFor(() => expect(app.adapters.audioEngine.nextTrack).not.toBeNull());
    return { server, ...app.adapters };
  }

  it('moves to the second track inside the engine, without another load', async () => {
    const { audioEngine } = await playAlbumFromHome();

    audioEngine.finishTrack();

    expect(await findControl('Now Playing: Track 1.2')).toBeOnTheScreen();
    expect(audioEngine.loadCalls).toHaveLength(1);
  });

  it('reports start, progress and stop to the server', async () => {
    const { audioEngine, clock, server } = await playAlbumFromHome();
    const trackId = server.state.getItemByName('track', 'Track 1.1').id;
    const getReportTypes = () =>
      server.state.sessionReports.filter((report) => report.itemId === trackId).map((report) => report.type);
    await waitUntil(() => getReportTypes().includes('start'));

    await clock.advanceTime(11_000);
    audioEngine.advancePosition(11_000);
    await waitUntil(() => getReportTypes().includes('progress'));
    audioEngine.finishTrack();

    await waitFor(() => expect([...new Set(getReportTypes())]).toEqual(['start', 'progress', 'stop']));
  });
});
