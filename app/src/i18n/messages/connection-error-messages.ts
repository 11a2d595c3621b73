import { defineMessages } from '../define-messages';

export const connectionErrorMessages = defineMessages({
  en: {
    invalidAddress: 'Enter an address such as music.example.com or http://192.168.1.20:8096.',
    untrustedCertificate:
      'This phone does not trust the server’s certificate. Renew it, or install its certificate authority on the phone.',
    starting: 'The server is still starting. Try again in a moment.',
    notMusicServer: 'This address is not a Jellyfin or Emby server.',
    unsupportedVersion: 'This server is too old. The app needs Jellyfin 10.9 or Emby 4.8, or later.',
    proxyLogin: 'A proxy answered with its own login page. Add the headers that it needs under Advanced.',
    differentServer: 'A different server answers at this address.',
    wrongCredentials: 'Wrong user name or password',
    accountNotAllowed: 'This account may not sign in here or now. Ask the server’s administrator.',
    signedOut: 'The server has ended this sign-in.',
    quickConnectUnavailable: 'Quick Connect is not available on this server.',
    quickConnectExpired: 'The code has expired. Ask for a new one.',
    unreachable: 'Server unreachable. Check the address, your connection, and that the app may use the local network.',
  },
  es: {
    invalidAddress: 'Escribe una dirección como musica.example.com o http://192.168.1.20:8096.',
    untrustedCertificate:
      'Este teléfono no confía en el certificado del servidor. Renuévalo o instala su autoridad de certificación en el teléfono.',
    starting: 'El servidor aún se está iniciando. Inténtalo de nuevo en un momento.',
    notMusicServer: 'Esta dirección no es de un servidor Jellyfin o Emby.',
    unsupportedVersion:
      'Este servidor es demasiado antiguo. La app necesita Jellyfin 10.9, Emby 4.8 o una versión posterior.',
    proxyLogin:
      'Un proxy ha respondido con su propia página de acceso. Añade las cabeceras que necesita en Opciones avanzadas.',
    differentServer: 'En esta dirección responde otro servidor.',
    wrongCredentials: 'Nombre de usuario o contraseña incorrectos',
    accountNotAllowed:
      'Esta cuenta no puede iniciar sesión aquí o en este momento. Consulta a quien administra el servidor.',
    signedOut: 'El servidor ha cerrado esta sesión.',
    quickConnectUnavailable: 'Conexión rápida no está disponible en este servidor.',
    quickConnectExpired: 'El código ha caducado. Pide uno nuevo.',
    unreachable:
      'No se puede conectar con el servidor. Comprueba la dirección, tu conexión y que la app tiene acceso a la red local.',
  },
  ca: {
    invalidAddress: 'Escriu una adreça com ara musica.example.com o http://192.168.1.20:8096.',
    untrustedCertificate:
      'Aquest telèfon no confia en el certificat del servidor. Renova’l o instal·la’n l’autoritat de certificació al telèfon.',
    starting: 'El servidor encara s’està iniciant. Torna-ho a provar d’aquí a un moment.',
    notMusicServer: 'Aquesta adreça no és d’un servidor Jellyfin o Emby.',
    unsupportedVersion:
      'Aquest servidor és massa antic. L’app necessita Jellyfin 10.9, Emby 4.8 o una versió posterior.',
    proxyLogin:
      'Un servidor intermediari ha respost amb la seva pàgina d’accés. Afegeix les capçaleres que necessita a Opcions avançades.',
    differentServer: 'En aquesta adreça respon un altre servidor.',
    wrongCredentials: 'El nom d’usuari o la contrasenya no són correctes',
    accountNotAllowed:
      'Aquest compte no pot iniciar la sessió aquí o en aquest moment. Consulta-ho amb qui administra el servidor.',
    signedOut: 'El servidor ha tancat aquesta sessió.',
    quickConnectUnavailable: 'La Connexió ràpida no està disponible en aquest servidor.',
    quickConnectExpired: 'El codi ha caducat. Demana’n un de nou.',
    unreachable:
      'No es pot connectar amb el servidor. Comprova l’adreça, la connexió i que l’app tingui accés a la xarxa local.',
  },
});
