import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { JAPA_TARGETS } from '../../../libs/core/routine/japa';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { japaTargetSelected } from '../../../libs/redux/reducers/japaSlice';
import { createThemedStyles, getHitSlop, RADII } from '../../../libs/styles';

const OPTION_HEIGHT = 40;

export function TargetSelector(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedTarget = useAppSelector(state => state.japa.target);
  return (
    <View
      role="radiogroup"
      aria-label={t('routine.japa.target')}
      style={styles.track}
    >
      {JAPA_TARGETS.map(target => {
        const isSelected = target === selectedTarget;
        return (
          <Touchable
            key={target}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('routine.japa.beads', { target })}
            hitSlop={getHitSlop(OPTION_HEIGHT)}
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => {
              haptics.trigger('selection');
              dispatch(japaTargetSelected(target));
            }}
          >
            <AppText
              variant="value"
              color={isSelected ? 'onArtworkAccent' : 'onArtwork'}
            >
              {target}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.artworkSurface,
  },
  option: {
    flex: 1,
    minHeight: OPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.artworkAccent },
}));
