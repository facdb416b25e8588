import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../styles';

export function Divider({ inset = 16 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }}
    />
  );
}
