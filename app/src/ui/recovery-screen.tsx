import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './state-view';
import { usePalette } from './theme';

export function RecoveryScreen({
  messageKey,
  onRetry,
}: {
  messageKey: 'renderErrorMessage' | 'launchErrorMessage';
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return (
    <ScrollView style={{ backgroundColor: usePalette().background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.errorTitle')}
        message={t(`common.${messageKey}`)}
        action={action}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
