export type { City } from './city';
export { findNearestCity } from './findNearestCity';
export { searchCities } from './searchCities';
export { locateCity } from './locateCity';
