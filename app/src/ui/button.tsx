import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { RADIUS, SPACING, usePalette } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Pick<TouchableProps, 'disabled' | 'style' | 'aria-label' | 'aria-expanded'> {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'text';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconFilled,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps) {
  const palette = usePalette();
  const color = variant === 'primary' ? 'onAccent' : 'accent';
  const backgroundColor = variant === 'primary' ? palette.accent : palette.surface;

  function handlePress(): void {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, variant !== 'text' && [styles.filled, { backgroundColor }], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        Icon && (
          <Icon size={18} strokeWidth={2.5} color={palette[color]} fill={isIconFilled ? palette[color] : 'none'} />
        )
      )}
      <AppText variant={variant === 'text' ? 'label' : 'headline'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  filled: { minHeight: 48, borderRadius: RADIUS.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
});
