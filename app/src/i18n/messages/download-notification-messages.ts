import { defineMessages } from '../define-messages';

export const downloadNotificationMessages = defineMessages({
  en: {
    channelName: 'Downloads',
    downloading: 'Downloading music',
    waitingForWifi: 'Waiting for Wi-Fi',
    waitingForServer: 'Waiting for the server',
    progress: '{{completedCount, number}} of {{totalCount, number}}',
  },
  es: {
    channelName: 'Descargas',
    downloading: 'Descargando música',
    waitingForWifi: 'Esperando una red Wi-Fi',
    waitingForServer: 'Esperando al servidor',
    progress: '{{completedCount, number}} de {{totalCount, number}}',
  },
  ca: {
    channelName: 'Baixades',
    downloading: 'S’està baixant música',
    waitingForWifi: 'S’està esperant una xarxa Wi-Fi',
    waitingForServer: 'S’està esperant el servidor',
    progress: '{{completedCount, number}} de {{totalCount, number}}',
  },
});
