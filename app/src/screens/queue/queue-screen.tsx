import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { QueueList } from './queue-list';

export function QueueScreen() {
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <QueueList />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
