import { colorsByScheme, toneTokens } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    [
      'foreground',
      'foregroundSecondary',
      'foregroundMuted',
      'link',
      'success',
      'warning',
      'danger',
    ],
    ['background', 'surface', 'surfaceRaised'],
  ),
  ...createPairs(['foregroundOnFill'], ['primary', 'dangerFill']),
  ...Object.values(toneTokens).flatMap(({ foreground, tint }) =>
    createPairs([foreground, 'foreground', 'foregroundSecondary'], [tint]),
  ),
];
const CONTROL_PAIRS = createPairs(['primary', 'outlineStrong'], ['background', 'surface']);

describe.each(Object.entries(colorsByScheme))('%s colors', (_scheme, colors) => {
  function findPairsBelow(minContrast: number, pairs: string[][]) {
    return pairs.filter(
      ([first, second]) => getContrastRatio(colors[first], colors[second]) < minContrast,
    );
  }

  test('gives text a contrast of at least 4.5', () => {
    expect(findPairsBelow(MIN_TEXT_CONTRAST, TEXT_PAIRS)).toEqual([]);
  });

  test('gives control boundaries a contrast of at least 3', () => {
    expect(findPairsBelow(MIN_CONTROL_CONTRAST, CONTROL_PAIRS)).toEqual([]);
  });
});
