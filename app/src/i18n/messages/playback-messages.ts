import { defineMessages } from '../define-messages';

export const playbackMessages = defineMessages({
  en: { play: 'Play' },
  es: { play: 'Reproducir' },
  ca: { play: 'Reprodueix' },
});
