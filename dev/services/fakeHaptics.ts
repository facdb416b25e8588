import type { Haptics, HapticType } from '../../libs/core/services';

export interface FakeHaptics extends Haptics {
  triggeredTypes: HapticType[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredTypes: HapticType[] = [];
  return {
    triggeredTypes,
    trigger(type) {
      triggeredTypes.push(type);
    },
  };
}
