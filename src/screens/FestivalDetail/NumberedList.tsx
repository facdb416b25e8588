import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { createThemedStyles, RADII } from '../../../libs/styles';

export function NumberedList({
  items,
}: {
  items: { title: string; text: string }[];
}): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {items.map(({ title, text }, index) => (
        <ListRow
          key={title}
          title={title}
          subtitle={text}
          leading={
            <View style={styles.number}>
              <AppText variant="label" color="accent">
                {index + 1}
              </AppText>
            </View>
          }
        />
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
}));
