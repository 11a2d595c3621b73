import { encode as encodeBlurhash } from 'blurhash';
import { hashToId } from '../state/ids';
import type { ArtworkStyle } from './artwork-styles';
import { type PaletteName, PALETTES } from './palettes';

export interface Artwork {
  style: ArtworkStyle;
  palette: PaletteName;
  seed: number;
}

const blurhashesByPalette = new Map<PaletteName, string>();

export function getArtworkTag({ style, palette, seed }: Artwork): string {
  return hashToId(style, palette, seed);
}

/** Blurs the palette instead of the picture, so that listing items renders nothing. */
export function getArtworkBlurhash({ palette }: Artwork): string {
  let blurhash = blurhashesByPalette.get(palette);
  if (blurhash === undefined) {
    const sizePx = 12;
    const bands = PALETTES[palette].slice(0, 3).map((color) => `${color.slice(1)}ff`.repeat(sizePx ** 2 / 3));
    blurhash = encodeBlurhash(Uint8ClampedArray.from(Buffer.from(bands.join(''), 'hex')), sizePx, sizePx, 4, 4);
    blurhashesByPalette.set(palette, blurhash);
  }
  return blurhash;
}
