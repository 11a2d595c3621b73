import { commonMessages } from './messages/common-messages';
import { playbackMessages } from './messages/playback-messages';

export const MESSAGES = {
  common: commonMessages,
  playback: playbackMessages,
};
