export const ACCENT_NAMES = [
  'saffron',
  'rose',
  'teal',
  'green',
  'indigo',
] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];
export type ColorScheme = 'light' | 'dark';

/** Colours on sky and artwork, which are the same in both schemes. */
const ARTWORK_COLORS = {
  onArtwork: '#FFFFFF',
  onArtworkSecondary: '#F6E9E0',
  artworkAccent: '#F8D89A',
  onArtworkAccent: '#2A1B14',
  artworkSurface: '#FFFFFF1F',
  artworkBorder: '#FFFFFF80',
  sun: '#FFF6E0',
  backdrop: '#140C1880',
};

const LIGHT_COLORS = {
  ...ARTWORK_COLORS,
  background: '#FBF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EBDF',
  surfaceSelected: '#FFFFFF',
  border: '#EBE1D3',
  borderStrong: '#93826F',
  textPrimary: '#2A1B14',
  textSecondary: '#6B5A4E',
  success: '#226646',
  successContainer: '#E2F1E5',
  danger: '#A52F3C',
  dangerContainer: '#FBE6E4',
  onDanger: '#FFFFFF',
  info: '#4A4396',
  infoContainer: '#ECEAF9',
  messageOutgoing: '#4A2F5E',
  skeletonBase: '#EFE5D7',
  skeletonHighlight: '#FAF4EA',
  toastAction: '#F8D89A',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...ARTWORK_COLORS,
  background: '#120F1A',
  surface: '#221D30',
  surfaceMuted: '#2F2940',
  surfaceSelected: '#494160',
  border: '#39324B',
  borderStrong: '#7F7592',
  textPrimary: '#F7EFE4',
  textSecondary: '#B7ADBE',
  success: '#86D6A8',
  successContainer: '#1C3530',
  danger: '#FF9C9F',
  dangerContainer: '#43222F',
  onDanger: '#1F1208',
  info: '#BDB6FF',
  infoContainer: '#2D2950',
  messageOutgoing: '#4A3A6B',
  skeletonBase: '#2F2940',
  skeletonHighlight: '#3D3652',
  toastAction: '#120F1A',
};

interface AccentColors {
  accent: string;
  accentContainer: string;
  gradientStart: string;
  accentFill: string;
  onAccentFill: string;
}

/** `accentFill` defaults to `accent`, and `onAccentFill` to the scheme's ON_ACCENT_FILL. */
type AccentPalette = Omit<AccentColors, 'accentFill' | 'onAccentFill'> &
  Partial<AccentColors>;

const ON_ACCENT_FILL: Record<ColorScheme, string> = {
  light: '#FFFFFF',
  dark: '#1F1208',
};

// prettier-ignore
const ACCENT_PALETTES: Record<AccentName, Record<ColorScheme, AccentPalette>> = {
  saffron: {
    light: { accent: '#B04506', accentContainer: '#FDEBD8', gradientStart: '#FFE7CF', accentFill: '#F9A03A', onAccentFill: '#2A1B14' },
    dark: { accent: '#FFAD60', accentContainer: '#3D2A22', gradientStart: '#21142A' },
  },
  rose: {
    light: { accent: '#B02A5E', accentContainer: '#FCE7EE', gradientStart: '#FDE5EA' },
    dark: { accent: '#FF9DC0', accentContainer: '#402338', gradientStart: '#2A1730' },
  },
  teal: {
    light: { accent: '#0B6B73', accentContainer: '#DDF1F0', gradientStart: '#DCF0EC' },
    dark: { accent: '#6FD3D2', accentContainer: '#17363F', gradientStart: '#11242F' },
  },
  green: {
    light: { accent: '#3B6B22', accentContainer: '#E8F2DC', gradientStart: '#E8F1D8' },
    dark: { accent: '#A6D785', accentContainer: '#283524', gradientStart: '#19241F' },
  },
  indigo: {
    light: { accent: '#4B45B2', accentContainer: '#EBE9FC', gradientStart: '#E8E6FB' },
    dark: { accent: '#B5B0FF', accentContainer: '#2E2A55', gradientStart: '#1D1A3D' },
  },
};

export type Colors = typeof LIGHT_COLORS & AccentColors;
export type ColorName = keyof Colors;

/** A colour that has a matching container colour, such as `danger` and `dangerContainer`. */
export type Tone = 'accent' | 'success' | 'danger' | 'info';

export function createColors(
  scheme: ColorScheme,
  accentName: AccentName,
): Colors {
  const palette = ACCENT_PALETTES[accentName][scheme];
  return {
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    accentFill: palette.accent,
    onAccentFill: ON_ACCENT_FILL[scheme],
    ...palette,
  };
}
