import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII } from '../../styles';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. For a virtualised list, use ListCardItem. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ raisedSurface }) => ({
  card: { ...raisedSurface, borderRadius: RADII.list, overflow: 'hidden' },
}));
