import type { components } from './schema';

/** The schemas of server/api/openapi.yaml, such as `ApiSchemas['Horoscope']`. */
export type ApiSchemas = components['schemas'];
