import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../libs/components/Card/Card';
import { DEITIES, type DeityId } from '../../../libs/core/deities/deities';
import { CARD_GAP } from '../../../libs/styles';
import { OngoingFestivals } from './OngoingFestivals';
import { DeityIntroduction } from './DeityIntroduction';
import { FeaturedFestival } from './FeaturedFestival';

/** The description of the selected deity, or else the next festival. */
export const FestivalListHeader = memo(function FestivalListHeader({
  deityId,
}: {
  deityId: DeityId | null;
}): ReactElement {
  const deity = DEITIES.find(({ id }) => id === deityId);
  return (
    <View style={styles.header}>
      {deity ? (
        <Card>
          <DeityIntroduction deity={deity} />
        </Card>
      ) : (
        <>
          <OngoingFestivals />
          <FeaturedFestival />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ header: { gap: CARD_GAP, paddingTop: 4 } });
