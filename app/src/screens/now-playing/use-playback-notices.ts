import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemTitle } from '../../features/library/item-text';
import type { PlaybackNotice, PlaybackService } from '../../features/playback/playback-service';
import { type Toast, useShowToast } from '../../ui/toast';
import { useActiveServer } from '../shared/services-context';

function getNoticeToast(t: TFunction, notice: PlaybackNotice, playback: PlaybackService): Toast {
  switch (notice.type) {
    case 'trackSkipped':
      return { message: t(`playback.${notice.reason}Skip`, { title: getItemTitle(t, notice.track ?? { name: '' }) }) };
    case 'undoableEdit':
      return {
        message: t(`playback.${notice.edit}Edit`),
        action: { label: t('common.undo'), onPress: playback.undoEdit },
      };
    case 'refused':
      return { message: t(`playback.${notice.reason}Refusal`) };
    case 'stoppedAfterFailures':
    case 'outputLost':
      return { message: t(`playback.${notice.type}`) };
  }
}

/** Shows each playback notice and each casting failure as a toast. */
export function usePlaybackNotices(): void {
  const { t } = useTranslation();
  const { casting, playback } = useActiveServer();
  const showToast = useShowToast();
  useEffect(
    () => playback.notices.subscribe((notice) => showToast(getNoticeToast(t, notice, playback))),
    [playback, showToast, t],
  );
  useEffect(
    () => casting.failures.subscribe(({ reason }) => showToast({ message: t(`casting.${reason}Error`) })),
    [casting, showToast, t],
  );
}
