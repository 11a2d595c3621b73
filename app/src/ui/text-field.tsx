import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from './app-text';
import { ErrorText } from './error-text';
import { RADIUS, SPACING, TEXT_STYLES, usePalette } from './theme';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Leaves the label to screen readers, for a field whose icon and placeholder say the same. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({ label, isLabelHidden, hint, error, leading, trailing, ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, { backgroundColor: palette.surface, borderColor: error ? palette.danger : palette.border }]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.accent}
          style={[styles.input, { color: palette.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <ErrorText message={error} />
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    paddingLeft: SPACING.md,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingRight: SPACING.md, fontSize: TEXT_STYLES.body.fontSize },
});
