import { createStore } from 'zustand/vanilla';
import type { AudioEngine } from '../../app/src/adapters/audio-engine';
import type { Entitlement } from '../../app/src/adapters/entitlement-service';
import { openAppDatabase } from '../../app/src/database/app-database';
import { type LibraryItem, selectLibraryItems, toLibraryItem } from '../../app/src/database/library-item';
import { createPlaybackService } from '../../app/src/features/playback/create-playback-service';
import type { ListenEvent, PlaybackNotice, PlayOptions } from '../../app/src/features/playback/playback-service';
import { getQueueItems } from '../../app/src/features/playback/queue/queue';
import { loadSettings } from '../../app/src/features/settings/settings';
import { createI18n } from '../../app/src/i18n/create-i18n';
import type { TestAdapters } from './create-test-adapters';
import { createTestSession } from './create-test-session';
import type { TestAccount } from './test-server';

export type TestPlayback = Awaited<ReturnType<typeof createTestPlayback>>;

const ACTIVE_ENTITLEMENT: Entitlement = { active: true, inTrial: false, expiresAtMs: null, lastCheckedAtMs: null };

/** Returns the playback service of a synced session, with its recorded events and helpers that take item names. */
export async function createTestPlayback(
  adapters: TestAdapters,
  account: TestAccount,
  audioEngine: AudioEngine = adapters.audioEngine,
) {
  const session = await createTestSession(adapters, account);
  const { store: settings } = await loadSettings(await openAppDatabase(adapters.openDatabase));
  const entitlement = createStore(() => ACTIVE_ENTITLEMENT);
  const i18n = await createI18n(adapters.deviceInfo.getLanguageTags());
  const options = { session, adapters: { ...adapters, audioEngine }, settings, entitlement, i18n };
  const playback = await createPlaybackService(options);
  const items = (await selectLibraryItems(session.database.reader).execute()).map(toLibraryItem);
  const notices: PlaybackNotice[] = [];
  const listenEvents: ListenEvent[] = [];
  playback.notices.subscribe((notice) => notices.push(notice));
  playback.listenEvents.subscribe((event) => listenEvents.push(event));

  function getItem(name: string): LibraryItem {
    const item = items.find((candidate) => candidate.name === name);
    if (!item) {
      throw new RangeError(`No library item has name "${name}"`);
    }
    return item;
  }

  function getRowIds(names: string[]): number[] {
    return names.map((name) => getItem(name).rowId);
  }

  function getQueuedNames(): (string | undefined)[] {
    const queueItems = getQueueItems(playback.store.getState().queue);
    return queueItems.map(({ trackRowId }) => items.find((item) => item.rowId === trackRowId)?.name);
  }

  function getUid(index: number): number {
    const [queueItem] = getQueueItems(playback.store.getState().queue, index, index + 1);
    if (!queueItem) {
      throw new RangeError(`The queue has no item at index ${index}`);
    }
    return queueItem.uid;
  }

  /** Runs `action`, then waits for the queries and requests that it starts. */
  async function runAction(action: () => unknown): Promise<void> {
    await action();
    await adapters.waitForIdle();
  }

  return {
    adapters,
    session,
    settings,
    entitlement,
    playback,
    items,
    notices,
    listenEvents,
    getState: playback.store.getState,
    getItem,
    getRowIds,
    getQueuedNames,
    getUid,
    runAction,
    playTracks: (names: string[], playOptions?: PlayOptions) =>
      runAction(() => playback.playTracks(getRowIds(names), playOptions)),
  };
}
