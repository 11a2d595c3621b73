import { ARTWORK_PALETTE, ARTWORK_SCRIM, DARK_PALETTE, LIGHT_PALETTE } from './palette';

const MIN_CONTRAST = 4.5;
const TEXT_ROLES = ['text', 'secondaryText', 'accent', 'danger'] as const;
const BACKGROUND_ROLES = ['background', 'surface', 'elevated'] as const;

/** The relative luminance of WCAG 2, for `color` drawn over white. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0, alpha = 1] = (color.match(/\w\w/g) ?? []).map((hex) => parseInt(hex, 16) / 255);
  const toLinear = (channel: number) => {
    const value = channel * alpha + (1 - alpha);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_ROLES.flatMap((text) => BACKGROUND_ROLES.map((background) => [text, background] as const)))(
    'meets WCAG AA for %s on %s',
    (textRole, backgroundRole) => {
      expect(getContrast(palette[textRole], palette[backgroundRole])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each(['accent', 'danger'] as const)('meets WCAG AA for onAccent on %s', (backgroundRole) => {
    expect(getContrast(palette.onAccent, palette[backgroundRole])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(TEXT_ROLES)('meets WCAG AA for %s over white artwork', (textRole) => {
  expect(getContrast(ARTWORK_PALETTE[textRole], ARTWORK_SCRIM)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
