import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { queryItemsByRowId } from '../../database/library-item';
import { getItemArtist } from '../../features/library/item-text';
import { getQueueItems, getQueueLength } from '../../features/playback/queue/queue';
import { joinDetails } from '../../i18n/format-values';
import { Button } from '../../ui/button';
import { DragList } from '../../ui/drag-list';
import { EmptyState } from '../../ui/state-view';
import { SPACING } from '../../ui/theme';
import { useActiveServer } from '../shared/context/services-context';
import { EditableTrackRow } from '../shared/items/editable-track-row';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';
import { QueueToolbar } from './queue-toolbar';

/** The rows that are in memory at once, whatever the queue's length. */
const WINDOW_ROW_COUNT = 200;
/** Successive windows overlap, so that a track can be dragged from one into the next. */
const WINDOW_STEP_ROW_COUNT = WINDOW_ROW_COUNT - 10;
/** Played tracks are revealed one viewport at a time, so that the latest ones are in view. */
const HISTORY_STEP_ROW_COUNT = 8;

/** The current and the upcoming tracks. It is the Queue screen, and the tablet's queue pane. */
export function QueueList() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { playback } = useActiveServer();
  const queue = useStore(playback.store, (state) => state.queue);
  const isDownloadedOnly = useIsDownloadedOnly();
  // The window follows the current track until the user moves it, and again when the queue is replaced.
  const [movedWindow, setMovedWindow] = useState<{ firstUid: number; startIndex: number } | null>(null);
  // A jump remounts the list, so that the new current track is in view at its top.
  const [jumpCount, setJumpCount] = useState(0);
  const queueLength = getQueueLength(queue);
  const isWindowMoved = movedWindow?.firstUid === queue.firstUid && movedWindow.startIndex < queueLength;
  const startIndex = isWindowMoved ? movedWindow.startIndex : queue.currentIndex;
  const earlierStep =
    startIndex > queue.currentIndex
      ? Math.min(startIndex - queue.currentIndex, WINDOW_STEP_ROW_COUNT)
      : HISTORY_STEP_ROW_COUNT;
  const items = getQueueItems(queue, startIndex, startIndex + WINDOW_ROW_COUNT);
  // Sorted, so that a move keeps the query key.
  const rowIds = items.map((item) => item.trackRowId).sort();
  const tracks = useDatabaseQuery(['queueTracks', rowIds], (connection) => queryItemsByRowId(connection, rowIds), {
    shouldKeepPrevious: true,
  }).data;

  function moveWindow(step: number): void {
    setMovedWindow({ firstUid: queue.firstUid, startIndex: Math.max(startIndex + step, 0) });
  }

  function jumpToItem(uid: number): void {
    playback.jumpToItem(uid);
    setMovedWindow(null);
    setJumpCount(jumpCount + 1);
  }

  function moveItem(fromIndex: number, toIndex: number): void {
    const item = items[fromIndex];
    if (item) {
      playback.moveItem(item.uid, startIndex + toIndex);
    }
  }

  if (queueLength === 0) {
    return (
      <EmptyState icon={ListMusic} title={t('playback.queueEmptyTitle')} message={t('playback.queueEmptyMessage')} />
    );
  }
  return (
    <>
      <QueueToolbar queue={queue} />
      {tracks && (
        <DragList
          key={[queue.firstUid, jumpCount, isWindowMoved && startIndex].join()}
          data={items}
          keyExtractor={(item) => String(item.uid)}
          onReorder={({ from, to }) => moveItem(from, to)}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
          ListHeaderComponent={
            startIndex > 0 ? (
              <Button variant="text" label={t('playback.showEarlier')} onPress={() => moveWindow(-earlierStep)} />
            ) : undefined
          }
          ListFooterComponent={
            startIndex + WINDOW_ROW_COUNT < queueLength ? (
              <Button
                variant="text"
                label={t('playback.showLater')}
                onPress={() => moveWindow(WINDOW_STEP_ROW_COUNT)}
              />
            ) : undefined
          }
          renderItem={({ item, index }) => {
            const track = tracks.get(item.trackRowId);
            return track ? (
              <EditableTrackRow
                item={track}
                index={index}
                rowCount={items.length}
                subtitle={joinDetails([item.source === 'radio' && t('playback.radio'), getItemArtist(t, track)])}
                isCurrent={startIndex + index === queue.currentIndex}
                isDimmed={isDownloadedOnly && track.downloadState !== 'done'}
                onPress={() => jumpToItem(item.uid)}
                onMove={(targetIndex) => moveItem(index, targetIndex)}
                onRemove={() => playback.removeItem(item.uid)}
              />
            ) : (
              <></>
            );
          }}
        />
      )}
    </>
  );
}
