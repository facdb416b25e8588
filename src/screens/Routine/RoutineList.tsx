import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ListCard } from '../../../libs/components/List/ListCard';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { RoutineItem } from '../../../libs/core/routine/routineItem';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { routineItemMoved } from '../../../libs/redux/reducers/routineSlice';
import { DURATIONS_MS } from '../../../libs/styles';
import { RoutineRow } from './RoutineRow';

interface RoutineListProps {
  items: RoutineItem[];
  today: string;
}

/** The checklist, reordered by dragging a row's handle. */
export function RoutineList({ items, today }: RoutineListProps): ReactElement {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const renderItem = useCallback(
    ({ item }: { item: RoutineItem }) => (
      <RoutineRow item={item} today={today} />
    ),
    [today],
  );
  return (
    <ListCard>
      <View style={styles.rows}>
        <Sortable.Grid
          data={items}
          renderItem={renderItem}
          customHandle
          overDrag="none"
          dragActivationDelay={0}
          // The default cancels a drag that moves 5 dp before its first frame, as a quick one does.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          activeItemScale={1}
          dropAnimationDuration={DURATIONS_MS.toggle}
          onOrderChange={() => haptics.trigger('selection')}
          onDragEnd={({ fromIndex, toIndex }) =>
            dispatch(routineItemMoved({ fromIndex, toIndex }))
          }
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Every row has a divider above it, so that rows keep their height when moved. This clips the first.
  rows: { marginTop: -1 },
});
