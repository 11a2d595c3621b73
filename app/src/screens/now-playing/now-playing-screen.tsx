import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { ARTWORK_PALETTE, DARK_PALETTE } from '../../ui/palette';
import { MAX_CONTENT_WIDTH, PaletteContext, SPACING } from '../../ui/theme';
import { useToastAtTop } from '../../ui/toast';
import { useWindowLayout } from '../../ui/use-window-layout';
import { QueuePane } from '../queue/queue-pane';
import type { RootScreenProps } from '../routes';
import { useItemNavigation } from '../shared/actions/use-item-navigation';
import { useActiveServer } from '../shared/context/services-context';
import { Artwork } from '../shared/items/artwork';
import { Backdrop } from './backdrop';
import { PlaybackOptions } from './playback-options';
import { SeekBar } from './seek-bar';
import { TrackTitles } from './track-titles';
import { TransportControls } from './transport-controls';
import { useArtworkSize } from './use-artwork-size';
import { useCastLabel } from './use-cast-label';
import { useSwipeToClose } from './use-swipe-to-close';

export function NowPlayingScreen({ navigation }: RootScreenProps<'NowPlaying'>) {
  const { t } = useTranslation();
  const track = useStore(useActiveServer().playback.store, (state) => state.currentTrack);
  const { showItemActions } = useItemNavigation();
  const castLabel = useCastLabel();
  const closeScreen = () => navigation.goBack();
  const swipe = useSwipeToClose(closeScreen);
  const insets = useSafeAreaInsets();
  const { isCompactLandscape: isLandscape, hasQueuePane } = useWindowLayout();
  const artworkSize = useArtworkSize();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  useToastAtTop();

  function showTrackActions(): void {
    if (track) {
      showItemActions(track);
    }
  }

  return (
    <PaletteContext value={ARTWORK_PALETTE}>
      <StatusBar barStyle="light-content" />
      <Animated.View onAccessibilityEscape={closeScreen} style={[styles.panes, swipe.style]}>
        <View style={[styles.screen, safeArea, isLandscape && styles.landscape]}>
          {track?.image && <Backdrop image={track.image} />}
          <GestureDetector gesture={swipe.gesture}>
            <View collapsable={false} style={[styles.artworkPane, isLandscape && styles.half]}>
              <View style={styles.header}>
                <IconButton icon={ChevronDown} size={26} label={t('common.close')} onPress={closeScreen} />
                <AppText
                  role="heading"
                  variant="label"
                  color="secondaryText"
                  isCentered
                  numberOfLines={1}
                  style={styles.half}
                >
                  {castLabel ?? t('playback.nowPlaying')}
                </AppText>
                <IconButton
                  icon={Ellipsis}
                  label={t('common.moreActions')}
                  disabled={!track}
                  onPress={showTrackActions}
                />
              </View>
              <View style={styles.artwork}>
                <Artwork item={track ?? { type: 'track', image: null }} size={artworkSize} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            style={isLandscape ? styles.half : styles.controlsPane}
            contentContainerStyle={styles.controls}
          >
            {track && <TrackTitles track={track} />}
            <SeekBar />
            <TransportControls />
            <PlaybackOptions />
          </ScrollView>
        </View>
        {hasQueuePane && (
          <PaletteContext value={DARK_PALETTE}>
            <QueuePane />
          </PaletteContext>
        )}
      </Animated.View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1, overflow: 'hidden', backgroundColor: ARTWORK_PALETTE.background },
  landscape: { flexDirection: 'row' },
  half: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  artworkPane: { flexGrow: 1 },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.sm },
  controlsPane: { flexGrow: 0.6 },
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
