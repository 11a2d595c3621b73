import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { RootScreenProps } from '../screens/routes';
import { CloseButton } from '../ui/close-button';
import { DARK_PALETTE } from '../ui/palette';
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

/** On iOS the screen under a transparent modal sets the status bar, and `<StatusBar>` has no effect. */
export function getMainOptions({
  navigation,
}: Pick<RootScreenProps<'Main'>, 'navigation'>): NativeStackNavigationOptions {
  const isNowPlayingOpen = navigation.getState().routes.some((route) => route.name === 'NowPlaying');
  return { headerShown: false, statusBarStyle: Platform.select({ ios: isNowPlayingOpen ? 'light' : 'auto' } as const) };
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
