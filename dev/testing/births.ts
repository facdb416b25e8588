import { searchCities } from '../../libs/core/cities';
import type { BirthDetails } from '../../libs/core/kundli/birthDetails';
import type { SavedStateOptions } from './storedSlices';

/** Saved birth details, by default with Simha rising and the Moon in Kumbha. */
export function createBirthDetails({
  cityQuery = 'Jaipur',
  ...overrides
}: Partial<BirthDetails> & { cityQuery?: string } = {}): BirthDetails {
  return {
    id: '5f0c1b0e-7d0a-4c56-9a43-0d6f5b1c2a01',
    label: 'Asha',
    birthDate: '1991-03-14',
    birthTime: '16:35',
    city: searchCities(cityQuery, 1)[0],
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** The stored slices of an app in which `people` are saved. */
export function createKundliSlices(
  ...people: BirthDetails[]
): SavedStateOptions['slices'] {
  return { kundli: { people, insights: {}, chartStyle: 'north' } };
}
