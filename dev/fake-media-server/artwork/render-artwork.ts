import { createRequire } from 'node:module';
import type * as Resvg from '@resvg/resvg-js';
import { createSeededRandom } from '../../seeded-random';
import type { Artwork } from './artwork';
import { ARTWORK_STYLES } from './artwork-styles';
import { PALETTES } from './palettes';
import { drawRectangle } from './svg-shapes';

/** Returns a square PNG. */
export async function renderArtwork({ style, palette, seed }: Artwork, sizePx: number): Promise<Buffer> {
  // The native module loads on first use. Jest cannot run a dynamic import().
  const { renderAsync } = createRequire(__filename)('@resvg/resvg-js') as typeof Resvg;
  const colors = PALETTES[palette];
  const shapes = [drawRectangle(0, 0, 100, 100, colors[0]), ...ARTWORK_STYLES[style](colors, createSeededRandom(seed))];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes.join('')}</svg>`;
  const image = await renderAsync(svg, { fitTo: { mode: 'width', value: sizePx }, font: { loadSystemFonts: false } });
  return image.asPng();
}
