import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { japaItemSelected } from '../../../libs/redux/reducers/japaSlice';
import {
  selectCompletedItemIds,
  selectRoutineItems,
} from '../../../libs/redux/reducers/routineSlice';
import { createThemedStyles, RADII } from '../../../libs/styles';

/** Chooses the routine item that the end of a round completes. Hidden while the routine is empty. */
export function JapaItemPicker({
  today,
}: {
  today: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const items = useAppSelector(selectRoutineItems);
  const itemId = useAppSelector(state => state.japa.routineItemId);
  const isCompleted = useAppSelector(
    state =>
      itemId !== null && selectCompletedItemIds(state, today).includes(itemId),
  );
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.row}>
        <Icon
          name={isCompleted ? 'check-circle' : 'calendar-check-outline'}
          size={24}
          color="artworkAccent"
        />
        <View style={styles.text}>
          <AppText variant="caption" color="onArtworkSecondary">
            {t(
              isCompleted ? 'routine.japa.itemCompleted' : 'routine.japa.item',
            )}
          </AppText>
          <AppText variant="listTitle" color="onArtwork">
            {items.find(({ id }) => id === itemId)?.title ??
              t('routine.japa.chooseItem')}
          </AppText>
        </View>
        <Icon name="chevron-down" size={20} color="onArtworkSecondary" />
      </Touchable>
      {isPickerOpen && (
        <OptionSheet<string | null>
          title={t('routine.japa.item')}
          options={[
            ...items.map(({ id, title }) => ({ value: id, label: title })),
            { value: null, label: t('routine.japa.noItem') },
          ]}
          selectedValue={itemId}
          onSelect={id => dispatch(japaItemSelected(id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.list,
    backgroundColor: colors.artworkSurface,
  },
  text: { flex: 1 },
}));
