export const ARTWORK_GRADIENTS = {
  shiva: ['#2F4C80', '#161F42'],
  vishnu: ['#2F4AA0', '#1B1B55'],
  ram: ['#2B6648', '#12332B'],
  krishna: ['#11666F', '#142D55'],
  hanuman: ['#A03D0D', '#65190F'],
  ganesha: ['#A63A2A', '#5A1626'],
  durga: ['#9A1F3C', '#480F2C'],
  lakshmi: ['#A02F64', '#521744'],
  saraswati: ['#5A4E9E', '#2A2558'],
  night: ['#3F3478', '#17163A'],
  amber: ['#97401A', '#521A30'],
} as const;
export type GradientName = keyof typeof ARTWORK_GRADIENTS;

export interface SkyPalette {
  stops: readonly [string, string, string, string];
  farHills: string;
  temple: string;
  ground: string;
}

export const SKY_STOP_LOCATIONS = [0, 0.42, 0.78, 1] as const;

// prettier-ignore
export const SKY_PALETTES = {
  sunrise: { stops: ['#33296B', '#8A4272', '#EC8558', '#FFD596'], farHills: '#B4566A', temple: '#632F58', ground: '#2B1838' },
  day: { stops: ['#1D4C8F', '#2C64A6', '#86B6DC', '#FBE3BA'], farHills: '#6C95B4', temple: '#35597D', ground: '#16304A' },
  sunset: { stops: ['#3A1F52', '#962F4E', '#E2662F', '#FFB65C'], farHills: '#AE443F', temple: '#632340', ground: '#2A1226' },
  night: { stops: ['#0C0F2E', '#1B1D4F', '#332C6B', '#5C4380'], farHills: '#30275C', temple: '#1A163C', ground: '#0B0A1E' },
} as const satisfies Record<string, SkyPalette>;
export type SkyName = keyof typeof SKY_PALETTES;

/** Colours of the abhijit and rahukaal segments on the sun's arc. */
export const SKY_SEGMENT_COLORS = {
  abhijit: '#C9F7CF',
  rahukaal: '#7A1232',
  rahukaalAtNight: '#FF9C9F',
} as const;

export const MOON_COLORS = {
  lit: '#FFF1CF',
  crater: '#E6D3A8',
  litOnSurface: '#E3A23F',
} as const;
