import { defineMessages } from '../define-messages';

export const searchMessages = defineMessages({
  en: {
    field: 'Search your music',
    placeholder: 'Artists, albums, tracks…',
    clearText: 'Clear search',
    recent: 'Recent searches',
    promptTitle: 'Find anything',
    promptMessage: 'Type a few letters of a title, an artist or an album, in any order.',
    noResultsTitle: 'No results',
    noResultsMessage: 'Nothing matches “{{text}}”. Check the spelling or use fewer words.',
  },
  es: {
    field: 'Busca en tu música',
    placeholder: 'Artistas, álbumes, canciones…',
    clearText: 'Borrar búsqueda',
    recent: 'Búsquedas recientes',
    promptTitle: 'Encuentra lo que quieras',
    promptMessage: 'Escribe unas letras de un título, un artista o un álbum, en cualquier orden.',
    noResultsTitle: 'Sin resultados',
    noResultsMessage: 'Nada coincide con «{{text}}». Revisa la ortografía o usa menos palabras.',
  },
  ca: {
    field: 'Cerca a la teva música',
    placeholder: 'Artistes, àlbums, cançons…',
    clearText: 'Esborra la cerca',
    recent: 'Cerques recents',
    promptTitle: 'Troba el que vulguis',
    promptMessage: 'Escriu unes lletres d’un títol, un artista o un àlbum, en qualsevol ordre.',
    noResultsTitle: 'Cap resultat',
    noResultsMessage: 'No hi ha res que coincideixi amb «{{text}}». Revisa l’ortografia o fes servir menys paraules.',
  },
});
