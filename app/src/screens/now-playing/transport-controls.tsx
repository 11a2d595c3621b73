import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import { useActiveServer } from '../shared/context/services-context';

export function TransportControls() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { playback } = useActiveServer();
  const { isShuffleEnabled, repeatMode } = useStore(playback.store);
  return (
    <View style={styles.row}>
      <IconButton
        icon={Shuffle}
        size={20}
        label={t('playback.shuffle')}
        isSelected={isShuffleEnabled}
        onPress={() => playback.setShuffleEnabled(!isShuffleEnabled)}
      />
      <IconButton icon={SkipBack} size={30} isFilled label={t('playback.previous')} onPress={playback.skipToPrevious} />
      <PlayButton size={30} color="onAccent" style={[styles.playButton, { backgroundColor: palette.accent }]} />
      <NextButton size={30} />
      <IconButton
        icon={repeatMode === 'one' ? Repeat1 : Repeat}
        size={20}
        label={t(`playback.${repeatMode}Repeat`)}
        isSelected={repeatMode !== 'off'}
        onPress={playback.cycleRepeatMode}
      />
    </View>
  );
}

type ButtonAppearance = Pick<IconButtonProps, 'size' | 'color' | 'style'>;

export function PlayButton(appearance: ButtonAppearance) {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const isPlaying = useStore(playback.store, (state) => state.playWhenReady);
  const label = t(isPlaying ? 'playback.pause' : 'playback.play');
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      isFilled
      label={label}
      onPress={playback.togglePlayback}
      {...appearance}
    />
  );
}

export function NextButton(appearance: ButtonAppearance) {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const hasNext = useStore(playback.store, (state) => state.hasNext);
  return (
    <IconButton
      icon={SkipForward}
      isFilled
      label={t('playback.next')}
      disabled={!hasNext}
      onPress={playback.skipToNext}
      {...appearance}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.sm,
  },
  playButton: { width: 72, height: 72, borderRadius: RADIUS.full },
});
