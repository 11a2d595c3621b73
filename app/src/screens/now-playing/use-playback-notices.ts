import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemTitle } from '../../features/library/item-text';
import type { PlaybackNotice } from '../../features/playback/playback-service';
import { useShowToast } from '../../ui/toast';
import { useActiveServer } from '../shared/context/services-context';

function getNoticeMessage(t: TFunction, notice: PlaybackNotice): string {
  switch (notice.type) {
    case 'trackSkipped':
      return t(`playback.${notice.reason}Skip`, { title: getItemTitle(t, notice.track ?? { name: '' }) });
    case 'undoableEdit':
      return t(`playback.${notice.edit}Edit`);
    case 'refused':
      return t(`playback.${notice.reason}Refusal`);
    case 'stoppedAfterFailures':
    case 'outputLost':
      return t(`playback.${notice.type}`);
  }
}

/** Shows each playback notice and each casting failure as a toast. */
export function usePlaybackNotices(): void {
  const { t } = useTranslation();
  const { casting, playback } = useActiveServer();
  const showToast = useShowToast();
  useEffect(() => {
    let undoToastController: AbortController | undefined;
    const unsubscribeFromNotices = playback.notices.subscribe((notice) => {
      const message = getNoticeMessage(t, notice);
      if (notice.type === 'undoableEdit') {
        undoToastController = new AbortController();
        showToast({
          message,
          action: { label: t('common.undo'), onPress: playback.undoEdit },
          signal: undoToastController.signal,
        });
      } else {
        showToast({ message });
      }
    });
    const unsubscribeFromState = playback.store.subscribe((state) => {
      if (state.undoableEdit === null) {
        undoToastController?.abort();
      }
    });
    return () => {
      unsubscribeFromNotices();
      unsubscribeFromState();
      undoToastController?.abort();
    };
  }, [playback, showToast, t]);
  useEffect(
    () => casting.failures.subscribe(({ reason }) => showToast({ message: t(`casting.${reason}Error`) })),
    [casting, showToast, t],
  );
}
