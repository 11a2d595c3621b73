import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CastPickerSheet } from '../screens/cast-picker/cast-picker-sheet';
import { HomeCustomizerScreen } from '../screens/home-customizer/home-customizer-screen';
import { ItemActionsSheet } from '../screens/item-actions/item-actions-sheet';
import { LibraryFilterSheet } from '../screens/library/library-filter-sheet';
import { LibrarySortSheet } from '../screens/library/library-sort-sheet';
import { NowPlayingScreen } from '../screens/now-playing/now-playing-screen';
import { SleepTimerSheet } from '../screens/now-playing/sleep-timer-sheet';
import { PaywallScreen } from '../screens/paywall/paywall-screen';
import { NewPlaylistScreen } from '../screens/playlist-name/new-playlist-screen';
import { RenamePlaylistScreen } from '../screens/playlist-name/rename-playlist-screen';
import { PlaylistPickerScreen } from '../screens/playlist-picker/playlist-picker-screen';
import { QueueScreen } from '../screens/queue/queue-screen';
import type { RootRoutes } from '../screens/routes';
import { AddServerScreen } from '../screens/server-form/add-server-screen';
import { EditServerScreen } from '../screens/server-form/edit-server-screen';
import { SignInScreen } from '../screens/server-form/sign-in-screen';
import { ServerListScreen } from '../screens/server-list/server-list-screen';
import { ActiveServerProvider } from '../screens/shared/context/active-server-provider';
import { useServices } from '../screens/shared/context/services-context';
import { SubscriptionScreen } from '../screens/subscription/subscription-screen';
import { MainTabs } from './main-tabs';
import {
  getMainOptions,
  MODAL_OPTIONS,
  useNavigationTheme,
  useSheetOptions,
  useStackOptions,
} from './navigation-options';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const activeServer = useStore(useServices().serverSwitcher.store, (state) => state.activeServer);
  const theme = useNavigationTheme();
  return (
    <ActiveServerProvider key={activeServer?.session.serverId} activeServer={activeServer}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={theme}>
        <RootStack hasActiveServer={activeServer !== null} />
      </NavigationContainer>
    </ActiveServerProvider>
  );
}

function RootStack({ hasActiveServer }: { hasActiveServer: boolean }) {
  const { t } = useTranslation();
  const isEntitled = useStore(useServices().entitlement, (state) => state.active);
  const stackOptions = useStackOptions();
  const sheetOptions = useSheetOptions();
  const nowPlayingAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';

  if (!isEntitled) {
    return (
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ headerShown: false }} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {hasActiveServer && (
        <>
          <Stack.Screen name="Main" component={MainTabs} options={getMainOptions} />
          <Stack.Screen
            name="HomeCustomizer"
            component={HomeCustomizerScreen}
            options={{ title: t('library.customizeHome') }}
          />
          <Stack.Screen
            name="Subscription"
            component={SubscriptionScreen}
            options={{ title: t('subscription.title') }}
          />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Queue" component={QueueScreen} options={{ title: t('playback.queue') }} />
            <Stack.Screen
              name="PlaylistPicker"
              component={PlaylistPickerScreen}
              options={{ title: t('playlists.addToPlaylist') }}
            />
            <Stack.Screen
              name="NewPlaylist"
              component={NewPlaylistScreen}
              options={{ title: t('playlists.newPlaylist') }}
            />
            <Stack.Screen
              name="RenamePlaylist"
              component={RenamePlaylistScreen}
              options={{ title: t('playlists.rename') }}
            />
          </Stack.Group>
          <Stack.Screen
            name="NowPlaying"
            component={NowPlayingScreen}
            options={{ presentation: 'transparentModal', animation: nowPlayingAnimation, headerShown: false }}
          />
          <Stack.Group screenOptions={sheetOptions}>
            <Stack.Screen name="CastPicker" component={CastPickerSheet} />
            <Stack.Screen name="ItemActions" component={ItemActionsSheet} />
            <Stack.Screen name="LibraryFilter" component={LibraryFilterSheet} />
            <Stack.Screen name="LibrarySort" component={LibrarySortSheet} />
            <Stack.Screen name="SleepTimer" component={SleepTimerSheet} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen name="ServerList" component={ServerListScreen} options={{ title: t('servers.title') }} />
      <Stack.Screen name="AddServer" component={AddServerScreen} options={{ title: t('servers.addServer') }} />
      <Stack.Screen name="EditServer" component={EditServerScreen} options={{ title: t('servers.editServer') }} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('servers.signIn') }} />
    </Stack.Navigator>
  );
}
