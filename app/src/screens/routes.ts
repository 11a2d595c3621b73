import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ItemType } from '../media-server/server-item';

export interface ItemKey {
  id: string;
  type: ItemType;
}

export interface DetailKey extends ItemKey {
  /** True if a change of window size moved the item between the stack and the second column. */
  isMoved?: boolean;
}

/** The screens that each tab can push on its own stack. */
export type BrowseRoutes = {
  /** `columnItems` is the history of the two-column library's second column. */
  TabRoot: { columnItems: DetailKey[] } | undefined;
  ItemDetail: DetailKey;
  CreditTracks: { type: ItemType; name: string };
  SearchResults: { type: ItemType; text: string };
};

export type RootRoutes = {
  Paywall: undefined;
  Main: undefined;
  ServerList: undefined;
  AddServer: undefined;
  EditServer: { serverId: string };
  SignIn: { serverId: string };
  HomeCustomizer: undefined;
  Subscription: undefined;
  NowPlaying: undefined;
  Queue: undefined;
  CastPicker: undefined;
  SleepTimer: undefined;
  ItemActions: { itemId: string };
  PlaylistPicker: { trackRowIds: number[] };
  NewPlaylist: { trackRowIds: number[] };
  RenamePlaylist: { playlistId: string; name: string };
  LibrarySort: undefined;
  LibraryFilter: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type BrowseScreenProps<Name extends keyof BrowseRoutes> = NativeStackScreenProps<BrowseRoutes, Name>;

/** An action that the nearest stack does not handle passes to the root stack. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes & BrowseRoutes>>();
}
