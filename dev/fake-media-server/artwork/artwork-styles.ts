import * as geometric from './geometric-styles';
import * as scenic from './scenic-styles';

export const ARTWORK_STYLES = {
  arches: geometric.drawArches,
  bars: geometric.drawBars,
  halftone: geometric.drawHalftone,
  petals: geometric.drawPetals,
  rays: geometric.drawRays,
  ribbons: geometric.drawRibbons,
  rings: geometric.drawRings,
  tiles: geometric.drawTiles,
  dunes: scenic.drawDunes,
  eclipse: scenic.drawEclipse,
  glow: scenic.drawGlow,
  mountains: scenic.drawMountains,
  ridges: scenic.drawRidges,
  skyline: scenic.drawSkyline,
  sunset: scenic.drawSunset,
  portrait: scenic.drawPortrait,
  band: scenic.drawBand,
};

export type ArtworkStyle = keyof typeof ARTWORK_STYLES;
