import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/constants/colors';

// WCAG 2.2 relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), (channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [
  'backdropTop',
  'backdropBottom',
  'card',
  'cardEnd',
  'bar',
  'input',
  'mutedSurface',
];
const pairWithSurfaces = (foregrounds) =>
  foregrounds.flatMap((foreground) => SURFACES.map((surface) => [foreground, surface]));

const TEXT_PAIRS = [
  ...pairWithSurfaces(['text', ...Object.values(TONES).map(({ foreground }) => foreground)]),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['onAccent', 'accent'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  const listPairsBelow = (pairs, minContrast) =>
    pairs.filter(
      ([foreground, background]) =>
        getContrast(colors[foreground], colors[background]) < minContrast
    );

  it('gives text a contrast of at least 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it('gives the outlines of controls a contrast of at least 3', () => {
    expect(listPairsBelow(pairWithSurfaces(['border', 'accent']), 3)).toEqual([]);
  });
});
