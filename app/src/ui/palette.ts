export interface Palette {
  background: string;
  /** Cards, fields and tonal buttons. */
  surface: string;
  /** Sheets, the mini player and the selected segment. */
  elevated: string;
  border: string;
  /** Drawn over a control while it is pressed. */
  pressed: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  danger: string;
}

export const LIGHT_PALETTE: Palette = {
  background: '#FFFFFF',
  surface: '#F5F3F1',
  elevated: '#FFFFFF',
  border: '#E4E0DD',
  pressed: '#0000001A',
  text: '#191614',
  secondaryText: '#6A635E',
  accent: '#C8371A',
  onAccent: '#FFFFFF',
  danger: '#B3132F',
};

export const DARK_PALETTE: Palette = {
  background: '#0E0D0D',
  surface: '#211F1E',
  elevated: '#2B2827',
  border: '#393533',
  pressed: '#FFFFFF1F',
  text: '#F7F4F2',
  secondaryText: '#AAA39E',
  accent: '#FF7A59',
  onAccent: '#1F0A04',
  danger: '#FF8A9B',
};

/** For Now Playing, whose background is the blurred artwork under `ARTWORK_SCRIM` in both themes. */
export const ARTWORK_PALETTE: Palette = {
  background: '#3A3533',
  surface: '#00000040',
  elevated: '#2B2827',
  border: '#FFFFFF4D',
  pressed: '#FFFFFF29',
  text: '#FFFFFF',
  secondaryText: '#E9E6E4',
  accent: '#FFFFFF',
  onAccent: '#191614',
  danger: '#FFE0E4',
};

/** Dark enough for `ARTWORK_PALETTE` to keep a contrast of 4.5 over white artwork. */
export const ARTWORK_SCRIM = '#00000099';
