import { getCyclicElement, pickElement, pickInteger } from '../random-values';
import {
  type DrawArtwork,
  drawCircle,
  drawPath,
  drawRectangle,
  formatStroke,
  repeatInGrid,
  repeatShape,
  traceCurve,
} from './svg-shapes';

/** Paths in a unit square: a quarter disc, a triangle, two half discs, a leaf and a disc. */
const TILE_PATHS = [
  'M0 0H1A1 1 0 0 1 0 1Z',
  'M0 0H1L0 1Z',
  'M0 0A.5 .5 0 0 0 1 0ZM0 .5A.5 .5 0 0 0 1 .5Z',
  'M0 0A1 1 0 0 1 1 1A1 1 0 0 1 0 0Z',
  'M.15 .5A.35 .35 0 0 0 .85 .5A.35 .35 0 0 0 .15 .5Z',
];

export const drawTiles: DrawArtwork = (palette, getRandom) => {
  const gridSize = pickInteger(getRandom, 3, 4);
  return [
    repeatInGrid(gridSize, (column, row) => {
      const colorIndex = pickInteger(getRandom, 0, 4);
      const tile = drawRectangle(0, 0, 1.01, 1.01, getCyclicElement(palette, colorIndex));
      const rotation = `transform="rotate(${90 * pickInteger(getRandom, 0, 3)} .5 .5)"`;
      const shape = drawPath(pickElement(getRandom, TILE_PATHS), getCyclicElement(palette, colorIndex + 2), rotation);
      return `<g transform="scale(${100 / gridSize}) translate(${column} ${row})">${tile}${shape}</g>`;
    }),
  ];
};

export const drawArches: DrawArtwork = (palette, getRandom) => {
  const centerX = pickElement(getRandom, [36, 50, 64]);
  const centerY = pickInteger(getRandom, 52, 66);
  return [
    drawCircle(centerX > 50 ? 18 : 83, 16, 7, palette[2]),
    repeatShape(5, (index) => {
      const radius = 40 - index * 7.5;
      const commands = `M${centerX - radius} 100V${centerY}a${radius} ${radius} 0 0 1 ${2 * radius} 0V100Z`;
      return drawPath(commands, getCyclicElement(palette, index + 1));
    }),
  ];
};

export const drawBars: DrawArtwork = (palette, getRandom) => {
  const rotation = `transform="rotate(${pickElement(getRandom, [0, -18, 35])} 50 50)"`;
  return [
    repeatShape(9, (index) => {
      const height = pickInteger(getRandom, 26, 62);
      const y = 50 - height / 2 + pickInteger(getRandom, -10, 10);
      return drawRectangle(12 + index * 8.6, y, 7, height, getCyclicElement(palette.slice(1), index), rotation);
    }),
  ];
};

export const drawHalftone: DrawArtwork = (palette, getRandom) =>
  [palette[2], palette[4]].map((color, layerIndex) => {
    const centerX = 32 + layerIndex * 34;
    const centerY = pickInteger(getRandom, 25, 75);
    return repeatInGrid(21, (column, row) => {
      const x = column * 5 + layerIndex * 2.5;
      const y = row * 5 + layerIndex * 2.5;
      const radius = 2.9 - layerIndex * 0.6 - Math.hypot(x - centerX, y - centerY) / 21;
      return radius > 0.15 ? drawCircle(x, y, radius, color) : '';
    });
  });

export const drawPetals: DrawArtwork = (palette, getRandom) => {
  const petalCount = pickElement(getRandom, [8, 12, 16]);
  const layers = [46, 35, 23].map((length, layerIndex) =>
    repeatShape(petalCount, (index) => {
      const angle = ((index + layerIndex / 2) * 360) / petalCount;
      const commands = `M0 0Q${length / 3} ${length * 0.6} 0 ${length}Q${-length / 3} ${length * 0.6} 0 0`;
      const attributes = `opacity=".9" transform="translate(50 50) rotate(${angle})"`;
      return drawPath(commands, getCyclicElement(palette, layerIndex + 1), attributes);
    }),
  );
  return [...layers, drawCircle(50, 50, 5, palette[4])];
};

export const drawRays: DrawArtwork = (palette, getRandom) => {
  const x = pickInteger(getRandom, 25, 75);
  const y = pickInteger(getRandom, 40, 80);
  return [
    repeatShape(18, (index) =>
      drawPath(
        'M0 0L150 -13V13Z',
        palette[index % 2 === 0 ? 1 : 2],
        `transform="translate(${x} ${y}) rotate(${index * 20})"`,
      ),
    ),
    drawCircle(x, y, 21, palette[4], formatStroke(palette[0], 3)),
    drawCircle(x, y, 8, palette[3]),
    drawCircle(x, y, 1.2, palette[0]),
  ];
};

export const drawRibbons: DrawArtwork = (palette, getRandom) => {
  const phase = getRandom() * 6;
  const wavelength = pickInteger(getRandom, 11, 20);
  return [
    repeatShape(19, (index) => {
      const curve = traceCurve((x) => index * 8 - 14 - x / 5 + 9 * Math.sin(x / wavelength + phase + index * 0.32));
      return drawPath(`${curve}V150H-2Z`, getCyclicElement(palette, index));
    }),
  ];
};

export const drawRings: DrawArtwork = (palette, getRandom) => [
  repeatShape(11, (index) => {
    const radius = 7 + index * 3.5;
    const arcLength = 2 * Math.PI * radius * (0.45 + getRandom() * 0.45);
    const stroke = formatStroke(getCyclicElement(palette.slice(1), index), 2.3);
    const arc = `stroke-dasharray="${arcLength} 999" stroke-linecap="round" transform="rotate(${getRandom() * 360} 50 50)"`;
    return drawCircle(50, 50, radius, 'none', `${stroke} ${arc}`);
  }),
  drawCircle(50, 50, 3, palette[4]),
];
