import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../../libs/core/services';

export const nativeHaptics: Haptics = { trigger: type => trigger(type) };
