import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import type { RoutineItem } from '../../../libs/core/routine/routineItem';
import { MIN_TOUCH_SIZE } from '../../../libs/styles';
import { useItemMoves } from './useItemMoves';

interface ItemActionsProps {
  item: RoutineItem;
  onDelete: () => void;
}

/** The buttons that move or delete a saved item. */
export function ItemActions({
  item,
  onDelete,
}: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const { positionLabel, moves } = useItemMoves(item.id);
  return (
    <View style={styles.row}>
      {moves.map(({ name, ...buttonProps }) => (
        <IconButton key={name} variant="tonal" {...buttonProps} />
      ))}
      <AppText
        variant="bodySmall"
        color="textSecondary"
        style={styles.position}
      >
        {positionLabel}
      </AppText>
      <IconButton
        icon="trash-can-outline"
        label={t('common.deleteItem', { name: item.title })}
        variant="plain"
        color="danger"
        size={MIN_TOUCH_SIZE}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  position: { flex: 1, marginLeft: 4 },
});
