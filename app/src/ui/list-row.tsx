import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from './app-text';
import { SPACING, usePalette } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row of a menu or of settings. Without `onPress` it is read-only. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  trailing,
  isDestructive,
  onPress,
  style,
  ...touchableProps
}: ListRowProps) {
  const palette = usePalette();
  const content = (
    <>
      {Icon && <Icon size={22} color={isDestructive ? palette.danger : palette.accent} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable feedback="highlight" onPress={() => onPress()} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]}>
      {content}
    </View>
  );
}

/** Opens another screen. */
export function LinkRow(props: ListRowProps) {
  return <ListRow {...props} trailing={<ChevronRight size={20} color={usePalette().secondaryText} />} />;
}

/** One of several exclusive choices. */
export function OptionRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }) {
  const { accent } = usePalette();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<Check size={20} color={isSelected ? accent : 'transparent'} />}
      {...props}
    />
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...props
}: ListRowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const palette = usePalette();
  const trackColor = { true: palette.accent, false: palette.secondaryText };
  // The whole row is the control, so the switch only shows its state.
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} trackColor={trackColor} thumbColor="white" />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
