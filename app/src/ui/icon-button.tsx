import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Palette } from './palette';
import { RADIUS, SPACING, usePalette } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style' | 'aria-hidden'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  size?: number;
  color?: keyof Palette;
  isFilled?: boolean;
  /** Makes the button a toggle, drawn on a disc while it is on. */
  isSelected?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  size = 22,
  color = 'text',
  isFilled,
  isSelected,
  ...touchableProps
}: IconButtonProps) {
  const palette = usePalette();
  const iconColor = isSelected ? palette.onAccent : palette[color];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      {...touchableProps}
      style={[styles.button, touchableProps.style]}
    >
      <View style={[styles.disc, isSelected && { backgroundColor: palette.accent }]} collapsable={false}>
        <Icon size={size} color={iconColor} fill={isFilled ? iconColor : 'none'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disc: { padding: SPACING.sm, borderRadius: RADIUS.full },
});
