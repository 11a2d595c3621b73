import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LibraryItem } from '../../../database/library-item';
import type { DownloadState } from '../../../database/schema/download-tables';
import { getItemTitle } from '../../../features/library/item-text';
import { AppText } from '../../../ui/app-text';
import { usePalette } from '../../../ui/theme';
import { useActiveServer } from '../context/services-context';

const MARK_SIZE = 14;

const DOWNLOAD_MARKS = {
  queued: { icon: CircleDashed, color: 'secondaryText' },
  downloading: { icon: CircleArrowDown, color: 'accent' },
  done: { icon: CircleCheck, color: 'secondaryText' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

export function ItemMarks({ item }: { item: LibraryItem }) {
  const { accent } = usePalette();
  return (
    <>
      {item.isFavorite && <Heart size={MARK_SIZE} color={accent} fill={accent} />}
      {item.downloadState !== null && <DownloadMark itemId={item.id} state={item.downloadState} />}
    </>
  );
}

function DownloadMark({ itemId, state }: { itemId: string; state: DownloadState }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const transfer = useStore(useActiveServer().downloads.store, ({ transfers }) => transfers[itemId]);
  const { icon: Icon, color } = DOWNLOAD_MARKS[state];
  return transfer?.totalBytes ? (
    <AppText variant="small" color="accent">
      {t('common.percentage', { fraction: transfer.receivedBytes / transfer.totalBytes })}
    </AppText>
  ) : (
    <Icon size={MARK_SIZE} color={palette[color]} />
  );
}

/** Returns what a screen reader says for a row or a tile, including its marks. */
export function getItemLabel(t: TFunction, item: LibraryItem, subtitle: string | null): string {
  const marks = [item.isFavorite && t('common.favorite'), item.downloadState && t(`downloads.${item.downloadState}`)];
  return [getItemTitle(t, item), subtitle, ...marks].filter(Boolean).join(', ');
}
