import type { Clock } from '../../libs/core/services';

export const systemClock: Clock = { getTime: () => Date.now() };
