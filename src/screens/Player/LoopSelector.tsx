import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { LOOP_COUNTS } from '../../../libs/core/playback/playback';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { setLoopCount } from '../../../libs/redux/thunks/playerThunks';
import { createThemedStyles, getHitSlop, RADII } from '../../../libs/styles';
import { usePlaybackValue } from './usePlaybackValue';

const OPTION_HEIGHT = 36;

export function LoopSelector(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const selectedCount = usePlaybackValue(playback => playback.loopCount, 1);
  const slop = getHitSlop(OPTION_HEIGHT);
  return (
    <View
      role="radiogroup"
      aria-label={t('listen.player.repeat')}
      style={styles.selector}
    >
      <View style={styles.icon}>
        <Icon name="repeat" size={18} color="onArtworkSecondary" />
      </View>
      {LOOP_COUNTS.map(count => {
        const isSelected = count === selectedCount;
        return (
          <Touchable
            key={count}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('listen.player.loopCount', { count })}
            hitSlop={{ top: slop, bottom: slop }}
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => {
              haptics.trigger('selection');
              dispatch(setLoopCount(count));
            }}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onArtworkAccent' : 'onArtwork'}
            >
              {count}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selector: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.artworkSurface,
  },
  icon: { paddingLeft: 12, paddingRight: 6 },
  option: {
    minWidth: 56,
    minHeight: OPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.artworkAccent },
}));
