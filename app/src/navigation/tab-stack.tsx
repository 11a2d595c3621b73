import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { joinDetails } from '../i18n/format-values';
import { CreditTracksScreen } from '../screens/item-detail/credit-tracks-screen';
import { ItemDetailScreen } from '../screens/item-detail/item-detail-screen';
import { DetailOffsetsContext } from '../screens/item-detail/use-detail-scroll';
import type { BrowseRoutes, BrowseScreenProps } from '../screens/routes';
import { SearchResultsScreen } from '../screens/search/search-results-screen';
import { useStackOptions } from './navigation-options';

const Stack = createNativeStackNavigator<BrowseRoutes>();

/** iOS has its own large titles. */
const ROOT_TITLE_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  ios: {},
  default: { headerTitleStyle: { fontSize: 26, fontWeight: '800' } },
});

export interface TabStackProps {
  rootScreen: ComponentType<BrowseScreenProps<'TabRoot'>>;
  rootOptions?: NativeStackNavigationOptions;
}

/** One tab's own history. */
export function TabStack({ rootScreen, rootOptions }: TabStackProps) {
  const { t } = useTranslation();
  const [detailOffsets] = useState(() => new Map<string, number>());
  return (
    <DetailOffsetsContext value={detailOffsets}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="TabRoot" component={rootScreen} options={{ ...ROOT_TITLE_OPTIONS, ...rootOptions }} />
        <Stack.Screen
          name="ItemDetail"
          component={ItemDetailScreen}
          options={({ route }) => ({ title: t(`library.${route.params.type}`) })}
        />
        <Stack.Screen
          name="CreditTracks"
          component={CreditTracksScreen}
          options={({ route }) => ({ title: route.params.name })}
        />
        <Stack.Screen
          name="SearchResults"
          component={SearchResultsScreen}
          options={({ route }) => ({
            title: joinDetails([t(`library.${route.params.type}Plural`), route.params.text]),
          })}
        />
      </Stack.Navigator>
    </DetailOffsetsContext>
  );
}
