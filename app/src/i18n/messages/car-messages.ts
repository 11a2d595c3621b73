import { defineMessages } from '../define-messages';

export const carMessages = defineMessages({
  en: {
    noServer: 'No server is connected.',
    onlineEmpty: 'Nothing found.',
    offlineEmpty: 'Offline. Nothing is downloaded here.',
    authFailedEmpty: 'You are signed out of this server.',
  },
  es: {
    noServer: 'No hay ningún servidor conectado.',
    onlineEmpty: 'No se ha encontrado nada.',
    offlineEmpty: 'Sin conexión. Aquí no hay nada descargado.',
    authFailedEmpty: 'Se ha cerrado tu sesión en este servidor.',
  },
  ca: {
    noServer: 'No hi ha cap servidor connectat.',
    onlineEmpty: 'No s’ha trobat res.',
    offlineEmpty: 'Sense connexió. Aquí no hi ha res baixat.',
    authFailedEmpty: 'S’ha tancat la sessió d’aquest servidor.',
  },
});
