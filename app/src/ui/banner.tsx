import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { MIN_TARGET_SIZE, RADIUS, SPACING, usePalette } from './theme';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action?: LabeledAction;
  progressFraction?: number;
}

export function Banner({ icon: Icon, message, action, progressFraction }: BannerProps) {
  const palette = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: palette.surface }]}>
      <Icon size={18} color={palette.accent} />
      <View style={styles.content}>
        <AppText variant="caption" aria-live={progressFraction === undefined ? 'polite' : 'off'}>
          {message}
        </AppText>
        {progressFraction !== undefined && <ProgressBar fraction={progressFraction} height={3} />}
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  // An action that leaves the message less than this width moves below it.
  content: { flexGrow: 1, flexBasis: '50%', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
