import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../styles';

interface GridProps extends Pick<ViewProps, 'role'> {
  columnCount: number;
  gap: number;
}

/** Equal columns, half as many with large text. A child fills its cell's height with `flexGrow: 1`. */
export function Grid({
  columnCount,
  gap,
  role,
  children,
}: PropsWithChildren<GridProps>): ReactElement {
  const { isLargeText } = useTheme();
  const effectiveColumnCount = isLargeText
    ? Math.ceil(columnCount / 2)
    : columnCount;
  return (
    <View role={role} style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, child => (
        <View
          style={{
            width: `${Math.floor(10_000 / effectiveColumnCount) / 100}%`,
            padding: gap / 2,
          }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
