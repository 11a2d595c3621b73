import { defineMessages } from '../define-messages';

export const castingMessages = defineMessages({
  en: {
    title: 'Play on',
    cast: 'Cast',
    thisPhone: 'This phone',
    playingOn: 'Playing on {{name}}',
    volume: 'Speaker volume',
    searching: 'Looking for speakers…',
    noneFound: 'No speakers found. Check that your DLNA speaker or TV is on, and on the same network.',
    noNetwork: 'Connect to Wi-Fi to find speakers.',
    permissionDenied: 'To find speakers, the app needs access to your local network.',
    openSettings: 'Open Settings',
    suspensionLimit:
      'While the app is in the background, the speaker stops after the current or the next track. Open the app to continue.',
    offlineOnlyError: 'This track is only on this phone, so it cannot be cast.',
    serverOfflineError: 'Casting needs the server, which is unreachable.',
    trackGoneError: 'This track is no longer on the server.',
    customHeadersError: 'A speaker cannot send your custom headers. Add a local address in Edit server.',
    urlTooLongError: 'The server’s address is too long for this speaker. Add a local address in Edit server.',
    httpsOnlyError: 'This speaker cannot play from an HTTPS address. Add a local HTTP address in Edit server.',
    serverUnreachableFromRendererError: 'This speaker cannot reach your server.',
    unsupportedFormatError: 'This speaker cannot play this track’s format.',
    rendererUnreachableError: 'This speaker does not answer.',
    seekUnsupportedError: 'This speaker cannot jump to a position in this track.',
  },
  es: {
    title: 'Reproducir en',
    cast: 'Enviar a un altavoz',
    thisPhone: 'Este teléfono',
    playingOn: 'Sonando en {{name}}',
    volume: 'Volumen del altavoz',
    searching: 'Buscando altavoces…',
    noneFound:
      'No se han encontrado altavoces. Comprueba que tu altavoz o televisor DLNA está encendido y en la misma red.',
    noNetwork: 'Conéctate a una red Wi-Fi para buscar altavoces.',
    permissionDenied: 'Para encontrar altavoces, la app necesita acceso a tu red local.',
    openSettings: 'Abrir Ajustes',
    suspensionLimit:
      'Con la app en segundo plano, el altavoz se detiene tras la canción actual o la siguiente. Abre la app para continuar.',
    offlineOnlyError: 'Esta canción solo está en este teléfono y no se puede enviar.',
    serverOfflineError: 'Para enviar hace falta el servidor, y no hay conexión con él.',
    trackGoneError: 'Esta canción ya no está en el servidor.',
    customHeadersError:
      'Un altavoz no puede enviar tus cabeceras personalizadas. Añade una dirección local en Editar servidor.',
    urlTooLongError:
      'La dirección del servidor es demasiado larga para este altavoz. Añade una dirección local en Editar servidor.',
    httpsOnlyError:
      'Este altavoz no puede reproducir desde una dirección HTTPS. Añade una dirección HTTP local en Editar servidor.',
    serverUnreachableFromRendererError: 'Este altavoz no puede conectar con tu servidor.',
    unsupportedFormatError: 'Este altavoz no puede reproducir el formato de esta canción.',
    rendererUnreachableError: 'Este altavoz no responde.',
    seekUnsupportedError: 'Este altavoz no puede saltar a un punto de esta canción.',
  },
  ca: {
    title: 'Reprodueix a',
    cast: 'Emet a un altaveu',
    thisPhone: 'Aquest telèfon',
    playingOn: 'Sona a {{name}}',
    volume: 'Volum de l’altaveu',
    searching: 'S’estan cercant altaveus…',
    noneFound:
      'No s’ha trobat cap altaveu. Comprova que l’altaveu o el televisor DLNA estigui engegat i a la mateixa xarxa.',
    noNetwork: 'Connecta’t a una xarxa Wi-Fi per cercar altaveus.',
    permissionDenied: 'Per trobar altaveus, l’app necessita accés a la xarxa local.',
    openSettings: 'Obre la Configuració',
    suspensionLimit:
      'Amb l’app en segon pla, l’altaveu s’atura després de la cançó actual o de la següent. Obre l’app per continuar.',
    offlineOnlyError: 'Aquesta cançó només és en aquest telèfon i no es pot emetre.',
    serverOfflineError: 'Per emetre cal el servidor, i no s’hi pot connectar.',
    trackGoneError: 'Aquesta cançó ja no és al servidor.',
    customHeadersError:
      'Un altaveu no pot enviar les teves capçaleres personalitzades. Afegeix una adreça local a Edita el servidor.',
    urlTooLongError:
      'L’adreça del servidor és massa llarga per a aquest altaveu. Afegeix una adreça local a Edita el servidor.',
    httpsOnlyError:
      'Aquest altaveu no pot reproduir des d’una adreça HTTPS. Afegeix una adreça HTTP local a Edita el servidor.',
    serverUnreachableFromRendererError: 'Aquest altaveu no es pot connectar amb el teu servidor.',
    unsupportedFormatError: 'Aquest altaveu no pot reproduir el format d’aquesta cançó.',
    rendererUnreachableError: 'Aquest altaveu no respon.',
    seekUnsupportedError: 'Aquest altaveu no pot saltar a un punt d’aquesta cançó.',
  },
});
