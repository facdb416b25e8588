import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art, type ArtName } from '../../../libs/components/Art/Art';
import { Card } from '../../../libs/components/Card/Card';
import { Badge } from '../../../libs/components/Chip/Badge';
import { Toggle } from '../../../libs/components/Form/Toggle';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Divider } from '../../../libs/components/List/Divider';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Horizon } from '../../../libs/components/Sky/Horizon';
import { SkyBackground } from '../../../libs/components/Sky/SkyBackground';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  interestChanged,
  type UpcomingFeature,
} from '../../../libs/redux/reducers/comingSoonSlice';
import type { SkyName } from '../../../libs/styles';

const SCENES: Record<UpcomingFeature, { sky: SkyName; emblems: ArtName[] }> = {
  bedtime: {
    sky: 'night',
    emblems: [
      'emblem-krishna',
      'emblem-ram',
      'emblem-hanuman',
      'emblem-ganesha',
    ],
  },
  deity_stories: {
    sky: 'sunset',
    emblems: ['emblem-shiva', 'emblem-vishnu', 'emblem-durga', 'emblem-ram'],
  },
};
/** The distance of each emblem from the top of the sky, so that the four form an arc. */
const EMBLEM_OFFSETS = [46, 22, 22, 46];

export function FeatureTile({
  feature,
}: {
  feature: UpcomingFeature;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.comingSoon.shouldNotify[feature]);
  const { sky, emblems } = SCENES[feature];
  const title = t(`comingSoon.${feature}.title`);
  return (
    <Card style={styles.tile}>
      <SkyBackground sky={sky} style={styles.scene}>
        <Horizon sky={sky} />
        {emblems.map((emblem, index) => (
          <View key={emblem} style={{ marginTop: EMBLEM_OFFSETS[index] }}>
            <Art name={emblem} size={62} />
          </View>
        ))}
      </SkyBackground>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <Badge label={t('comingSoon.title')} />
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {t(`comingSoon.${feature}.description`)}
        </AppText>
      </View>
      <Divider />
      <ListRow
        title={t('comingSoon.notifyMe')}
        leading={<Icon name="bell-outline" color="accent" />}
        controls={
          <Toggle
            label={`${t('comingSoon.notifyMe')}: ${title}`}
            isOn={isOn}
            onChange={shouldNotify =>
              dispatch(interestChanged({ feature, shouldNotify }))
            }
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, overflow: 'hidden' },
  scene: {
    height: 164,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
  },
  text: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
