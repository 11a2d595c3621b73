import { defineMessages } from '../define-messages';

export const commonMessages = defineMessages({
  en: { addFavorite: 'Add to favorites', removeFavorite: 'Remove from favorites' },
  es: { addFavorite: 'Añadir a favoritos', removeFavorite: 'Quitar de favoritos' },
  ca: { addFavorite: 'Afegeix als preferits', removeFavorite: 'Treu dels preferits' },
});
