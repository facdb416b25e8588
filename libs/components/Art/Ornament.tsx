import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, useTheme } from '../../styles';
import { Icon } from '../Icon/Icon';

/** The star between two rules that separates a verse from its reading. */
export function Ornament({
  color = 'accent',
}: {
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  const rule = (
    <View style={[styles.rule, { backgroundColor: colors[color] }]} />
  );
  return (
    <View style={styles.ornament}>
      {rule}
      <Icon name="star-four-points" size={10} color={color} />
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  rule: { width: 36, height: 1, opacity: 0.35 },
});
