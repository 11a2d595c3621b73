import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './state-view';
import { usePalette } from './theme';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render. Playback lives outside React, so it continues. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen messageKey="renderErrorMessage" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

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
