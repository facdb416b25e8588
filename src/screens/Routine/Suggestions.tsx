import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Chip } from '../../../libs/components/Chip/Chip';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectRoutineItems } from '../../../libs/redux/reducers/routineSlice';
import { saveRoutineItem } from '../../../libs/redux/thunks/routineThunks';

const SUGGESTIONS = [
  { key: 'diya', trackId: null },
  { key: 'verse', trackId: null },
  { key: 'chalisa', trackId: 'hanuman-chalisa' },
  { key: 'om', trackId: 'om-chanting' },
] as const;

/** Starter items that the routine lacks, until it has as many items as there are suggestions. */
export function Suggestions(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectRoutineItems);
  if (items.length >= SUGGESTIONS.length) {
    return null;
  }
  const suggestions = SUGGESTIONS.map(({ key, trackId }) => ({
    title: t(`routine.suggestions.${key}`),
    trackId,
  })).filter(
    ({ title, trackId }) =>
      !items.some(
        item => item.title === title || (trackId && item.trackId === trackId),
      ),
  );
  return (
    <View style={[styles.suggestions, items.length === 0 && styles.spaced]}>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t(
          items.length === 0
            ? 'routine.suggestions.first'
            : 'routine.suggestions.more',
        )}
      </AppText>
      <View style={styles.chips}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion.title}
            icon="plus"
            label={suggestion.title}
            onPress={() =>
              dispatch(saveRoutineItem({ ...suggestion, reminderTime: null }))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignSelf: 'stretch', gap: 10, paddingTop: 4 },
  spaced: { paddingTop: 20 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    rowGap: 12,
  },
});
