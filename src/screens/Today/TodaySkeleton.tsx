import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Skeleton,
  SkeletonGroup,
} from '../../../libs/components/Feedback/Skeleton';
import { Screen } from '../../../libs/components/Screen/Screen';
import { RADII } from '../../../libs/styles';

/** Today's shape, shown while the saved state is read. */
export function TodaySkeleton(): ReactElement {
  const timeCards = (
    <View style={styles.row}>
      <Skeleton width="48.5%" height={60} radius={RADII.list} />
      <Skeleton width="48.5%" height={60} radius={RADII.list} />
    </View>
  );
  return (
    <Screen>
      <SkeletonGroup style={styles.group}>
        <View style={styles.row}>
          <Skeleton width={134} height={40} />
          <Skeleton width={160} height={40} />
        </View>
        <Skeleton height={316} radius={RADII.hero} />
        {timeCards}
        {timeCards}
        <Skeleton height={84} radius={RADII.card} />
        <Skeleton height={78} radius={RADII.card} />
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
