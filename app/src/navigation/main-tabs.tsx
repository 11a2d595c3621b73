import { BottomTabBar, type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DownloadsScreen } from '../screens/downloads/downloads-screen';
import { CustomizeHomeButton } from '../screens/home/customize-home-button';
import { HomeScreen } from '../screens/home/home-screen';
import { CollectionViewButtons } from '../screens/library/collection-view-buttons';
import { LibraryScreen } from '../screens/library/library-screen';
import { MiniPlayer } from '../screens/now-playing/mini-player';
import { usePlaybackNotices } from '../screens/now-playing/use-playback-notices';
import { QueuePane } from '../screens/queue/queue-pane';
import { SearchScreen } from '../screens/search/search-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { SPACING, TEXT_STYLES, usePalette } from '../ui/theme';
import { useWindowLayout } from '../ui/use-window-layout';
import { TabStack, type TabStackProps } from './tab-stack';

type TabName = 'home' | 'library' | 'search' | 'downloads' | 'settings';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const TABS: ({ name: TabName; icon: LucideIcon } & TabStackProps)[] = [
  {
    name: 'home',
    icon: House,
    rootScreen: HomeScreen,
    rootOptions: { headerLargeTitleEnabled: true, headerRight: () => <CustomizeHomeButton /> },
  },
  {
    name: 'library',
    icon: LibraryBig,
    rootScreen: LibraryScreen,
    rootOptions: { headerRight: () => <CollectionViewButtons /> },
  },
  { name: 'search', icon: Search, rootScreen: SearchScreen },
  {
    name: 'downloads',
    icon: CircleArrowDown,
    rootScreen: DownloadsScreen,
    rootOptions: { headerLargeTitleEnabled: true },
  },
  { name: 'settings', icon: Settings, rootScreen: SettingsScreen, rootOptions: { headerLargeTitleEnabled: true } },
];

export function MainTabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompactLandscape, hasSideNavigation, hasQueuePane } = useWindowLayout();
  usePlaybackNotices();

  function renderTabBar(props: BottomTabBarProps) {
    return (
      <>
        {!hasSideNavigation && <MiniPlayer />}
        <BottomTabBar {...props} />
      </>
    );
  }

  return (
    <SafeAreaView edges={hasSideNavigation ? ['right', 'bottom'] : []} style={styles.panes}>
      <View style={styles.tabs}>
        <Tabs.Navigator
          tabBar={renderTabBar}
          screenOptions={{
            headerShown: false,
            tabBarPosition: hasSideNavigation ? 'left' : 'bottom',
            tabBarVariant: hasSideNavigation ? 'material' : 'uikit',
            tabBarShowLabel: !isCompactLandscape,
            tabBarAllowFontScaling: false,
            tabBarLabelPosition: 'below-icon',
            tabBarLabelStyle: styles.label,
            tabBarInactiveTintColor: palette.secondaryText,
            tabBarStyle: styles.tabBar,
          }}
        >
          {TABS.map(({ name, icon: Icon, rootScreen, rootOptions }) => {
            const title = t(`common.${name}Tab`);
            return (
              <Tabs.Screen
                key={name}
                name={name}
                options={{
                  title,
                  tabBarAccessibilityLabel: title,
                  tabBarIcon: ({ color }) => <Icon size={23} color={color} />,
                }}
              >
                {() => <TabStack rootScreen={rootScreen} rootOptions={{ title, ...rootOptions }} />}
              </Tabs.Screen>
            );
          })}
        </Tabs.Navigator>
        {hasSideNavigation && <MiniPlayer />}
      </View>
      {hasQueuePane && <QueuePane />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  tabs: { flex: 1 },
  // Uses the tab's padding, so that the longest translation fits at a width of 320.
  label: { ...TEXT_STYLES.small, maxWidth: 72, marginHorizontal: -SPACING.xs },
  tabBar: { borderTopWidth: 0, minHeight: 56 },
});
