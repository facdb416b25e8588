import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { useItemMoves } from './useItemMoves';

/** The buttons that move a saved item. A move applies at once, without saving the form. */
export function PositionField({ itemId }: { itemId: string }): ReactElement {
  const { positionLabel, moves } = useItemMoves(itemId);
  return (
    <ListCard>
      <ListRow
        title={positionLabel}
        controls={
          <View style={styles.buttons}>
            {moves.map(({ name, ...buttonProps }) => (
              <IconButton key={name} variant="tonal" {...buttonProps} />
            ))}
          </View>
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8 } });
