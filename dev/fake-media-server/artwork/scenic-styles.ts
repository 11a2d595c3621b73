import { getCyclicElement, pickElement, pickInteger, type Random } from '../random-values';
import {
  defineGradient,
  type DrawArtwork,
  drawCircle,
  drawPath,
  drawRectangle,
  formatStroke,
  repeatShape,
  traceCurve,
} from './svg-shapes';

const BUST_PATH = 'M14 104C14 80 30 78 42 72L43 63C33 56 31 27 50 27S67 56 57 63L58 72C70 78 86 80 86 104Z';
const HAIR_PATHS = [
  'M34 52A21 21 0 1 1 66 52Z',
  'M30 68C26 44 32 22 50 22S74 44 70 68Z',
  'M35 46C30 28 42 24 45 24A7.5 7.5 0 1 1 55 24C58 24 70 28 65 46Z',
  'M24 37Q34 34 36 31L39 19Q50 22 61 19L64 31Q66 34 76 37Q50 44 24 37Z',
  'M35 47C28 30 38 21 52 22Q60 19 66 23Q69 34 65 47Z',
];

function defineBlur(id: string, radius: number): string {
  const region = 'filterUnits="userSpaceOnUse" x="-30" y="-30" width="160" height="160"';
  return `<filter id="${id}" ${region} color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>`;
}

function drawSky(colors: string[], height = 100): string {
  return defineGradient('sky', colors) + drawRectangle(0, 0, 100, height, 'url(#sky)');
}

function drawStars(getRandom: Random, color: string): string {
  return repeatShape(70, () => drawCircle(getRandom() * 100, getRandom() * 100, 0.1 + getRandom() * 0.25, color));
}

function drawFigure(getRandom: Random, color: string, transform: string): string {
  return `<g transform="${transform}">${drawPath(BUST_PATH, color)}${drawPath(pickElement(getRandom, HAIR_PATHS), color)}</g>`;
}

export const drawSunset: DrawArtwork = (palette, getRandom) => {
  const sunX = pickInteger(getRandom, 34, 66);
  return [
    drawSky(palette.slice(0, 4), 62),
    drawCircle(sunX, pickInteger(getRandom, 42, 56), 16, palette[4]),
    defineGradient('sea', [palette[1], palette[0]]),
    drawRectangle(0, 62, 100, 38, 'url(#sea)'),
    repeatShape(12, (index) => {
      const width = 34 - index * 2.5 + getRandom() * 8;
      const x = sunX - width / 2 + pickInteger(getRandom, -3, 3);
      return drawRectangle(x, 63.5 + index * 2.8, width, 1, palette[4], `rx=".5" opacity="${1 - index / 14}"`);
    }),
  ];
};

export const drawMountains: DrawArtwork = (palette, getRandom) => [
  drawSky([palette[0], palette[1]], 70),
  drawCircle(pickInteger(getRandom, 20, 80), 22, 9, palette[3]),
  repeatShape(4, (layerIndex) => {
    const peaks = repeatShape(9, (index) => {
      const y = 48 + layerIndex * 14 - ((index + layerIndex) % 2) * 9 - getRandom() * 10;
      return `L${index * 15 - 14 + getRandom() * 8} ${y}`;
    });
    const colors = [getCyclicElement(palette, layerIndex + 1), getCyclicElement(palette, layerIndex)];
    return defineGradient(`layer${layerIndex}`, colors) + drawPath(`M-20 110${peaks}V110Z`, `url(#layer${layerIndex})`);
  }),
];

export const drawDunes: DrawArtwork = (palette, getRandom) => [
  drawCircle(pickInteger(getRandom, 25, 75), 28, 13, palette[2]),
  repeatShape(4, (index) => {
    const phase = index * 2.4 + getRandom();
    const curve = traceCurve((x) => 48 + index * 13 + 8 * Math.sin(x / 21 + phase));
    return drawPath(`${curve}V102H-2Z`, getCyclicElement(palette, index + 1));
  }),
];

export const drawEclipse: DrawArtwork = (palette, getRandom) => [
  drawStars(getRandom, palette[4]),
  defineBlur('corona', 7),
  drawCircle(50, 50, 32, palette[2], 'filter="url(#corona)"'),
  defineGradient('rim', [palette[4], palette[3], palette[2]]),
  drawCircle(50, 50, 27, 'url(#rim)'),
  drawCircle(50 + pickInteger(getRandom, -3, 3), 52, 25.5, palette[0]),
];

export const drawGlow: DrawArtwork = (palette, getRandom) => [
  defineBlur('haze', 11),
  repeatShape(4, (index) =>
    drawCircle(
      pickInteger(getRandom, 15, 85),
      30 + index * 17,
      46 - index * 8,
      getCyclicElement(palette, index + 1),
      'filter="url(#haze)"',
    ),
  ),
  drawPath(pickElement(getRandom, ['M27 27H73V73H27Z', 'M50 23L78 71H22Z']), 'none', formatStroke('#ffffff', 0.7)),
];

export const drawRidges: DrawArtwork = (palette, getRandom) => {
  const phase = getRandom() * 6;
  return [
    drawCircle(pickInteger(getRandom, 28, 72), 30, 17, palette[4]),
    repeatShape(30, (index) => {
      const curve = traceCurve(
        (x) => 42 + index * 2.3 + 6 * Math.sin(x / 14 + phase + index / 5) + 2.5 * Math.sin(x / 6.5 - index / 3),
      );
      return drawPath(`${curve}V120H-2Z`, palette[0], formatStroke(palette[3], 0.45));
    }),
  ];
};

export const drawSkyline: DrawArtwork = (palette, getRandom) => [
  drawSky(palette.slice(0, 4), 85),
  drawCircle(pickInteger(getRandom, 20, 80), 24, 9, palette[4]),
  repeatShape(13, (index) => drawRectangle(index * 8 - 2, pickInteger(getRandom, 44, 66), 8.2, 60, palette[1])),
  repeatShape(8, (buildingIndex) => {
    const x = buildingIndex * 12.5;
    const y = pickInteger(getRandom, 54, 82);
    const windows = repeatShape(33, (index) =>
      getRandom() < 0.3
        ? drawRectangle(x + 2.4 + (index % 3) * 3.1, y + 3 + Math.floor(index / 3) * 4, 1.4, 1.9, palette[4])
        : '',
    );
    return drawRectangle(x, y, 12.7, 50, palette[0]) + windows;
  }),
];

export const drawPortrait: DrawArtwork = (palette, getRandom) => [
  drawSky([palette[1], palette[2]]),
  drawCircle(50, 46, 40, palette[3], 'opacity=".35"'),
  drawCircle(50, 46, 31, palette[3]),
  drawFigure(getRandom, palette[0], `rotate(${pickInteger(getRandom, -4, 4)} 50 100)`),
];

export const drawBand: DrawArtwork = (palette, getRandom) => [
  drawSky(palette.slice(1, 4)),
  repeatShape(5, (index) =>
    drawPath(`M${10 + index * 20} -4l${pickInteger(getRandom, -40, 10)} 110h32Z`, palette[4], 'opacity=".22"'),
  ),
  drawFigure(getRandom, palette[1], 'translate(-9 38) scale(.62)'),
  drawFigure(getRandom, palette[1], 'translate(47 38) scale(.62)'),
  drawFigure(getRandom, palette[0], 'translate(12 24) scale(.76)'),
];
