import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LibraryItem } from '../../../database/library-item';
import { getItemArtist, getItemTitle } from '../../../features/library/item-text';
import { formatClockTime, formatDuration, joinDetails } from '../../../i18n/format-values';
import { AppText } from '../../../ui/app-text';
import { IconButton } from '../../../ui/icon-button';
import { SPACING, usePalette } from '../../../ui/theme';
import { type ScreenReaderAction, Touchable } from '../../../ui/touchable';
import { useItemNavigation } from '../actions/use-item-navigation';
import { useActiveServer } from '../context/services-context';
import { Artwork } from './artwork';
import { getItemLabel, ItemMarks } from './item-marks';

const ARTWORK_SIZE = 48;

export interface ItemRowProps {
  item: LibraryItem;
  /** Defaults to opening the item. */
  onPress?: () => void;
  /** In an album, the number and the duration replace the artwork, and a long title wraps. */
  albumContext?: { hasPerformer: boolean };
  /** Defaults to whether `item` is the playing track. */
  isCurrent?: boolean;
  isDimmed?: boolean;
  /** Defaults to the artist and the album or year. */
  subtitle?: string;
  /** Shown under the subtitle. Screen readers get `hint` instead. */
  children?: ReactNode;
  hint?: string;
  /** Replaces the button that opens the action sheet. */
  trailing?: ReactNode;
  screenReaderActions?: ScreenReaderAction[];
}

export function ItemRow({
  item,
  onPress,
  albumContext,
  isCurrent,
  isDimmed,
  subtitle: customSubtitle,
  children,
  hint,
  trailing,
  screenReaderActions = [],
}: ItemRowProps) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { openItem, showItemActions } = useItemNavigation();
  const isHighlighted = useStore(
    useActiveServer().playback.store,
    (state) => isCurrent ?? state.currentItem?.trackRowId === item.rowId,
  );
  const showActions = () => showItemActions(item);
  const subtitle =
    customSubtitle ??
    joinDetails([
      albumContext?.hasPerformer !== false && getItemArtist(t, item),
      item.type === 'track' && !albumContext && item.albumName,
      item.type === 'album' && item.year,
      item.type === 'playlist' && item.durationMs !== null && formatDuration(t, item.durationMs),
    ]);

  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        aria-label={getItemLabel(t, item, subtitle)}
        accessibilityHint={hint}
        aria-selected={isHighlighted}
        screenReaderActions={[{ label: t('common.moreActions'), onActivate: showActions }, ...screenReaderActions]}
        onPress={onPress ?? (() => openItem(item))}
        onLongPress={showActions}
        style={[styles.content, isDimmed && styles.dimmed]}
      >
        {albumContext ? (
          <View style={styles.number}>
            {isHighlighted ? (
              <AudioLines size={18} color={accent} />
            ) : (
              <AppText color="secondaryText">{item.trackNumber ?? '–'}</AppText>
            )}
          </View>
        ) : (
          <Artwork item={item} size={ARTWORK_SIZE} />
        )}
        <View style={styles.texts}>
          <AppText color={isHighlighted ? 'accent' : 'text'} numberOfLines={albumContext ? undefined : 2}>
            {getItemTitle(t, item)}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        <ItemMarks item={item} />
        {albumContext && item.durationMs !== null && (
          <AppText variant="caption" color="secondaryText">
            {formatClockTime(item.durationMs)}
          </AppText>
        )}
      </Touchable>
      <View style={styles.trailing}>
        {trailing ?? (
          <IconButton
            aria-hidden
            icon={Ellipsis}
            size={20}
            color="secondaryText"
            label={t('common.moreActions')}
            onPress={showActions}
          />
        )}
      </View>
    </View>
  );
}

const TRAILING_WIDTH = 52;

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: SPACING.sm - 1,
    paddingLeft: SPACING.lg,
    paddingRight: TRAILING_WIDTH,
  },
  dimmed: { opacity: 0.45 },
  number: { minWidth: SPACING.xl, alignItems: 'center' },
  texts: { flex: 1 },
  // It overlaps the row, so that the pressed highlight spans the whole width.
  trailing: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TRAILING_WIDTH,
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
