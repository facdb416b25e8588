import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII } from '../../styles';
import { Divider } from './Divider';

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list, drawn so that adjacent rows form a single card. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListCardItemProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const borderWidth = isDark ? 1 : 0;
  return {
    item: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: borderWidth,
      borderRightWidth: borderWidth,
      overflow: 'hidden',
    },
    first: {
      borderTopWidth: borderWidth,
      borderTopLeftRadius: RADII.list,
      borderTopRightRadius: RADII.list,
    },
    last: {
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: RADII.list,
      borderBottomRightRadius: RADII.list,
    },
  };
});
