import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getItemArtist, getItemTitle } from '../../features/library/item-text';
import { AppText } from '../../ui/app-text';
import { ProgressBar } from '../../ui/progress-bar';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAppNavigation } from '../routes';
import { useItemNavigation } from '../shared/actions/use-item-navigation';
import { useActiveServer } from '../shared/context/services-context';
import { Artwork } from '../shared/items/artwork';
import { NextButton, PlayButton } from './transport-controls';
import { useCastLabel } from './use-cast-label';

export function MiniPlayer() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { showItemActions } = useItemNavigation();
  const { currentTrack, status } = useStore(useActiveServer().playback.store);
  const castLabel = useCastLabel();
  if (!currentTrack) {
    return null;
  }
  const title = getItemTitle(t, currentTrack);
  const subtitle =
    status === 'reconnecting' ? t('playback.reconnecting') : (castLabel ?? getItemArtist(t, currentTrack));
  const showActions = () => showItemActions(currentTrack);
  return (
    <View style={[styles.player, { backgroundColor: palette.elevated }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('playback.openNowPlaying', { title })}
          onPress={() => navigation.navigate('NowPlaying')}
          onLongPress={showActions}
          aria-valuetext={subtitle ?? undefined}
          screenReaderActions={[{ label: t('common.moreActions'), onActivate: showActions }]}
          style={styles.track}
        >
          <Artwork item={currentTrack} size={42} />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="caption" color={status === 'reconnecting' ? 'accent' : 'secondaryText'} numberOfLines={1}>
              {subtitle}
            </AppText>
          </View>
          {(status === 'buffering' || status === 'reconnecting') && <ActivityIndicator color={palette.secondaryText} />}
        </Touchable>
        <PlayButton />
        <NextButton />
      </View>
      <MiniProgress />
    </View>
  );
}

function MiniProgress() {
  const { positionMs, durationMs } = useStore(useActiveServer().playback.progressStore);
  return (
    <View testID="playback-progress" style={styles.progress}>
      <ProgressBar fraction={durationMs ? positionMs / durationMs : 0} height={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.md,
    boxShadow: '0 2px 14px #00000029',
  },
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  texts: { flex: 1 },
  progress: { paddingHorizontal: SPACING.md },
});
