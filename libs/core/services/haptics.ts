export type HapticType =
  | 'selection'
  | 'impactLight'
  | 'impactMedium'
  | 'notificationSuccess'
  | 'notificationError';

export interface Haptics {
  trigger(type: HapticType): void;
}
