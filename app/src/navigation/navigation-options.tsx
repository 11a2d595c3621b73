import { DefaultTheme, type Theme, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../ui/icon-button';
import { DARK_PALETTE } from '../ui/palette';
import { usePalette } from '../ui/theme';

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

function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />;
}

export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal', headerLeft: () => <CloseButton /> };
