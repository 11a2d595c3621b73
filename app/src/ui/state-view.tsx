import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import type { LabeledAction } from './banner';
import { Button } from './button';
import { RADIUS, SPACING, usePalette } from './theme';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <View style={[styles.icon, { backgroundColor: palette.surface }]}>
        <Icon size={36} strokeWidth={1.75} color={palette.accent} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('common.errorTitle')}
      message={t('common.errorMessage')}
      action={action}
    />
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  icon: { padding: SPACING.xl, marginBottom: SPACING.sm, borderRadius: RADIUS.full },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.lg, minWidth: 180 },
});
