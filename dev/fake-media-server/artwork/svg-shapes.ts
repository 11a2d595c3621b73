import type { Random } from '../random-values';
import type { Palette } from './palettes';

/** Returns SVG elements for a canvas of 100 by 100 units that is already filled with the palette's background. */
export type DrawArtwork = (palette: Palette, getRandom: Random) => string[];

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  attributes = '',
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string, attributes = ''): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${attributes}/>`;
}

export function drawPath(commands: string, fill: string, attributes = ''): string {
  return `<path d="${commands}" fill="${fill}" ${attributes}/>`;
}

export function formatStroke(color: string, width: number): string {
  return `stroke="${color}" stroke-width="${width}" stroke-linejoin="round"`;
}

/** Defines a top-to-bottom gradient, for use as the fill `url(#id)`. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function repeatInGrid(size: number, drawCell: (column: number, row: number) => string): string {
  return repeatShape(size ** 2, (index) => drawCell(index % size, Math.floor(index / size)));
}

/** Returns the path commands for the graph of `getY` across the canvas. */
export function traceCurve(getY: (x: number) => number): string {
  return repeatShape(105, (index) => `${index === 0 ? 'M' : 'L'}${index - 2} ${getY(index - 2).toFixed(2)}`);
}
