import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DARK_PALETTE } from '../ui/palette';
import { CloseButton } from '../ui/sheet';
import { RADIUS, usePalette } from '../ui/theme';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  const { accent, background, border, text } = palette;
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: { primary: accent, notification: accent, background, card: background, border, text },
  };
}

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    animation: useReducedMotion() ? 'fade' : 'default',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontWeight: '600' },
  };
}

export function useSheetOptions(): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: [0.68, 1],
    sheetCornerRadius: Platform.select({ android: RADIUS.lg }),
    sheetGrabberVisible: true,
    contentStyle: { backgroundColor: usePalette().elevated },
  };
}

export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal', headerLeft: () => <CloseButton /> };
