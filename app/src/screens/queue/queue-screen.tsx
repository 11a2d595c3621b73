import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SectionHeading } from '../../ui/section-heading';
import { usePalette } from '../../ui/theme';
import { QueueList } from './queue-list';

export function QueueScreen() {
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <QueueList />
    </SafeAreaView>
  );
}

/** The queue beside the tabs, on a tablet. */
export function QueuePane() {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['top']} style={[styles.pane, { borderColor: usePalette().border }]}>
      <SectionHeading title={t('playback.queue')} />
      <QueueList />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  pane: { width: '26%', minWidth: 270, maxWidth: 360, borderLeftWidth: StyleSheet.hairlineWidth },
});
