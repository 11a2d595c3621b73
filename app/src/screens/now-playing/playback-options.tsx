import Cast from 'lucide-react-native/icons/cast';
import ListMusic from 'lucide-react-native/icons/list-music';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../ui/icon-button';
import { useAppNavigation } from '../routes';
import { useActiveServer } from '../shared/context/services-context';

export function PlaybackOptions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { playback } = useActiveServer();
  const { isOutputRemote, isRadioEnabled, sleepTimer } = useStore(playback.store);
  return (
    <View style={styles.row}>
      <IconButton
        icon={Radio}
        size={20}
        label={t('playback.radio')}
        isSelected={isRadioEnabled}
        onPress={() => playback.setRadioEnabled(!isRadioEnabled)}
      />
      <IconButton
        icon={Moon}
        size={20}
        label={t('playback.sleepTimer')}
        isSelected={sleepTimer !== null}
        onPress={() => navigation.navigate('SleepTimer')}
      />
      <IconButton
        icon={Cast}
        size={20}
        label={t('casting.cast')}
        isSelected={isOutputRemote}
        onPress={() => navigation.navigate('CastPicker')}
      />
      <IconButton icon={ListMusic} size={20} label={t('playback.queue')} onPress={() => navigation.navigate('Queue')} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'space-around' } });
