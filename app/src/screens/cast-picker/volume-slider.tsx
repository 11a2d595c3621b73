import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_VOLUME } from '../../features/casting/volume-control';
import { Slider } from '../../ui/slider';
import { SPACING, usePalette } from '../../ui/theme';

const SCREEN_READER_STEP = 5;

export function VolumeSlider({ volume, onChange }: { volume: number; onChange: (volume: number) => void }) {
  const { t } = useTranslation();
  const { secondaryText } = usePalette();
  return (
    <View style={styles.row}>
      <Volume1 size={22} color={secondaryText} />
      <View style={styles.slider}>
        <Slider
          label={t('casting.volume')}
          value={volume}
          maximumValue={MAX_VOLUME}
          valueText={t('common.percentage', { fraction: volume / MAX_VOLUME })}
          screenReaderStep={SCREEN_READER_STEP}
          onDrag={onChange}
          onCommit={onChange}
        />
      </View>
      <Volume2 size={22} color={secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1 },
});
