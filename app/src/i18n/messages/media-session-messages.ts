import { defineMessages } from '../define-messages';

export const mediaSessionMessages = defineMessages({
  en: {
    enableShuffle: 'Turn shuffle on',
    disableShuffle: 'Turn shuffle off',
    repeatAll: 'Repeat all',
    repeatOne: 'Repeat this track',
    disableRepeat: 'Turn repeat off',
  },
  es: {
    enableShuffle: 'Activar el modo aleatorio',
    disableShuffle: 'Desactivar el modo aleatorio',
    repeatAll: 'Repetir todo',
    repeatOne: 'Repetir esta canción',
    disableRepeat: 'Desactivar la repetición',
  },
  ca: {
    enableShuffle: 'Activa el mode aleatori',
    disableShuffle: 'Desactiva el mode aleatori',
    repeatAll: 'Repeteix-ho tot',
    repeatOne: 'Repeteix aquesta cançó',
    disableRepeat: 'Desactiva la repetició',
  },
});
