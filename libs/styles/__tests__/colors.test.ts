import { ACCENT_NAMES, type ColorName, createColors } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [text: ColorName, backgrounds: ColorName[]][] = [
  [
    'textPrimary',
    [
      'background',
      'surface',
      'surfaceMuted',
      'surfaceSelected',
      'accentContainer',
      'infoContainer',
    ],
  ],
  ['textSecondary', ['background', 'gradientStart', 'surface', 'surfaceMuted']],
  ['accent', ['background', 'gradientStart', 'surface', 'accentContainer']],
  ['onAccentFill', ['accentFill']],
  ['success', ['surface', 'successContainer']],
  ['danger', ['background', 'surface', 'dangerContainer']],
  ['onDanger', ['danger']],
  ['info', ['surface', 'infoContainer']],
  ['toastAction', ['textPrimary']],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s scheme', scheme => {
  test.each(ACCENT_NAMES)(
    'every text colour is readable with the %s accent',
    accentName => {
      const colors = createColors(scheme, accentName);

      const lowContrastPairs = TEXT_PAIRS.flatMap(([text, backgrounds]) =>
        backgrounds
          .filter(
            background =>
              getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
          )
          .map(background => `${text} on ${background}`),
      );

      expect(lowContrastPairs).toEqual([]);
    },
  );
});
