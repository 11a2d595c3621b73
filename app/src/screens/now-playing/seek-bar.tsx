import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatClockTime, joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { Slider } from '../../ui/slider';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import { useActiveServer } from '../shared/context/services-context';

const SCREEN_READER_STEP_MS = 10_000;

export function SeekBar() {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const progress = useStore(playback.progressStore);
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
  const positionMs = draggedPositionMs ?? progress.positionMs;
  const durationMs = progress.durationMs ?? 0;

  function commitSeek(targetMs: number): void {
    playback.seekToPosition(Math.round(targetMs));
    setDraggedPositionMs(null);
  }

  return (
    <View testID="playback-progress">
      <Slider
        label={t('playback.position')}
        value={positionMs}
        maximumValue={durationMs}
        valueText={t('playback.positionValue', {
          position: formatClockTime(positionMs),
          duration: formatClockTime(durationMs),
        })}
        screenReaderStep={SCREEN_READER_STEP_MS}
        onDrag={setDraggedPositionMs}
        onCommit={commitSeek}
      />
      <View style={styles.labels}>
        <AppText aria-hidden variant="caption" color="secondaryText" style={styles.time}>
          {formatClockTime(positionMs)}
        </AppText>
        <StreamBadge />
        <AppText aria-hidden variant="caption" color="secondaryText" style={[styles.time, styles.remainingTime]}>
          {durationMs > 0 ? `−${formatClockTime(durationMs - positionMs)}` : ''}
        </AppText>
      </View>
    </View>
  );
}

const StreamBadge = memo(function StreamBadge() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { stream, status, currentTrack } = useStore(useActiveServer().playback.store);
  const streamText =
    stream &&
    joinDetails([
      t(`playback.${stream.mode}Stream`),
      stream.mode === 'direct' && currentTrack?.codec?.toUpperCase(),
      stream.bitrateKbps !== null && t('playback.bitrate', { bitrateKbps: stream.bitrateKbps }),
    ]);
  const text = status === 'reconnecting' ? t('playback.reconnecting') : streamText;
  return (
    text !== null && (
      <View style={[styles.badge, { backgroundColor: palette.surface }]}>
        <AppText variant="small" isCentered>
          {text}
        </AppText>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SPACING.xl,
    marginTop: -SPACING.sm,
  },
  time: { minWidth: 48, fontVariant: ['tabular-nums'] },
  remainingTime: { textAlign: 'right' },
  badge: { flexShrink: 1, borderRadius: RADIUS.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
