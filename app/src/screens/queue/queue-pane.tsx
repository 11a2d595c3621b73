import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SectionHeading } from '../../ui/section-heading';
import { usePalette } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';
import { QueueList } from './queue-list';

/** The queue beside the tabs and beside Now Playing, on a tablet. */
export function QueuePane() {
  const { t } = useTranslation();
  const { background, border } = usePalette();
  const width = useWindowLayout().queuePaneWidth;
  return (
    <SafeAreaView edges={['top']} style={[styles.pane, { width, backgroundColor: background, borderColor: border }]}>
      <SectionHeading title={t('playback.queue')} />
      <QueueList />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ pane: { borderLeftWidth: StyleSheet.hairlineWidth } });
