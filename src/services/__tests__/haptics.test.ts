import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('a haptic passes no option that overrides the system settings', () => {
  nativeHaptics.trigger('impactLight');

  expect(trigger.mock.calls).toEqual([['impactLight']]);
});
