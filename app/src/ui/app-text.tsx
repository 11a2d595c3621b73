import { Text, type TextProps } from 'react-native';
import type { Palette } from './palette';
import { TEXT_STYLES, usePalette } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Palette;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  // An explicit alignment keeps a right-to-left title in line with the rest of its row.
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_STYLES[variant], { color: palette[color], textAlign }, style]}
      {...textProps}
    />
  );
}
