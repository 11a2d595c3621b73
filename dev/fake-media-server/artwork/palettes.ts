/** A background, then four colours that step away from it. */
export type Palette = readonly [string, string, string, string, string];

export const PALETTES = {
  dusk: ['#1a1238', '#5b2a73', '#c4456f', '#f58a5c', '#ffd9a0'],
  harbor: ['#06202e', '#0d4a5e', '#1c8a92', '#8fd3c1', '#fbe8c3'],
  ember: ['#1c0b0a', '#6b1a14', '#cf3f1f', '#f59427', '#fde7b0'],
  forest: ['#0d1f18', '#1f4a35', '#4f8a52', '#b5c96b', '#f4efcf'],
  neon: ['#0a0620', '#3320a8', '#a02ce0', '#ff4f9e', '#5df2ea'],
  midnight: ['#070c1f', '#14285e', '#2f5fb8', '#8db8ee', '#f6e7c1'],
  graphite: ['#101012', '#303036', '#77777f', '#e8e4dc', '#ff4a2e'],
  brass: ['#15110c', '#423019', '#96702c', '#dcb45c', '#f7ecd2'],
  primary: ['#f1e9d8', '#f2b51d', '#dd3b26', '#1d4e9e', '#17171a'],
  blossom: ['#fdeee8', '#f8c0bd', '#ec7f8e', '#a8436f', '#3a2148'],
  desert: ['#f6e3c5', '#eeb274', '#d9703f', '#96392c', '#3b1f24'],
  glacier: ['#edf4f5', '#b8d9e3', '#6fa8c6', '#35608f', '#16233f'],
  citrus: ['#f9d437', '#f79b24', '#ea4f30', '#14746b', '#132a30'],
  olive: ['#e9e4cd', '#c3bd82', '#7f9059', '#c65b36', '#26352b'],
  cobalt: ['#1437c9', '#3f74f0', '#f4f0e6', '#ffb4a1', '#ff5638'],
  poppy: ['#d92c21', '#f26a3d', '#fbc9a3', '#fff4e3', '#231216'],
  mint: ['#cdeedd', '#7fd1b9', '#ff8f78', '#2d7f83', '#1b2e45'],
} as const satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
