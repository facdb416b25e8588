import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { Chip } from '../../../libs/components/Chip/Chip';
import { HorizontalScroller } from '../../../libs/components/Screen/HorizontalScroller';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { DEITIES, getDeityArtwork } from '../../../libs/core/deities/deities';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { TRACK_CATEGORIES } from '../../../libs/core/tracks/catalog';
import type { TrackFilter } from '../../../libs/core/tracks/tracks';
import { getLocalizedField } from '../../../libs/localization';
import { createThemedStyles, RADII } from '../../../libs/styles';

interface TrackFiltersProps {
  filter: TrackFilter;
  onChange: (filter: TrackFilter) => void;
}

/** A row of deities and a row of categories. A second press on a selection clears it. */
export function TrackFilters({
  filter,
  onChange,
}: TrackFiltersProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = useServices();
  const styles = useStyles();
  return (
    <>
      <HorizontalScroller gap={4}>
        {DEITIES.map(deity => {
          const isSelected = deity.id === filter.deityId;
          const name = getLocalizedField(deity, 'name', language);
          return (
            <Touchable
              key={deity.id}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={name}
              style={styles.deity}
              onPress={() => {
                haptics.trigger('selection');
                onChange({ ...filter, deityId: isSelected ? null : deity.id });
              }}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <ArtworkTile
                  artwork={getDeityArtwork(deity.id)}
                  size={56}
                  isRound
                />
              </View>
              <AppText
                variant="caption"
                color={isSelected ? 'accent' : 'textPrimary'}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </HorizontalScroller>
      <HorizontalScroller>
        {[null, ...TRACK_CATEGORIES].map(category => {
          const isSelected = category === filter.category;
          return (
            <Chip
              key={category}
              label={t(
                category ? `listen.categories.${category}` : 'common.all',
              )}
              isSelected={isSelected}
              onPress={() =>
                onChange({ ...filter, category: isSelected ? null : category })
              }
            />
          );
        })}
      </HorizontalScroller>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  deity: { alignItems: 'center', gap: 2, paddingRight: isLargeText ? 12 : 0 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
}));
