import { carMessages } from './messages/car-messages';
import { castingMessages } from './messages/casting-messages';
import { commonMessages } from './messages/common-messages';
import { connectionErrorMessages } from './messages/connection-error-messages';
import { downloadNotificationMessages } from './messages/download-notification-messages';
import { downloadsMessages } from './messages/downloads-messages';
import { libraryMessages } from './messages/library-messages';
import { mediaSessionMessages } from './messages/media-session-messages';
import { playbackMessages } from './messages/playback-messages';
import { playlistsMessages } from './messages/playlists-messages';
import { searchMessages } from './messages/search-messages';
import { serversMessages } from './messages/servers-messages';
import { settingsMessages } from './messages/settings-messages';
import { subscriptionMessages } from './messages/subscription-messages';

export const MESSAGES = {
  car: carMessages,
  casting: castingMessages,
  common: commonMessages,
  connectionError: connectionErrorMessages,
  downloadNotification: downloadNotificationMessages,
  downloads: downloadsMessages,
  library: libraryMessages,
  mediaSession: mediaSessionMessages,
  playback: playbackMessages,
  playlists: playlistsMessages,
  search: searchMessages,
  servers: serversMessages,
  settings: settingsMessages,
  subscription: subscriptionMessages,
};
