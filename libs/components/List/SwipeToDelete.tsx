import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '../../core/providers/ServicesProvider';
import { createThemedStyles } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

interface SwipeToDeleteProps {
  /** The name of the item, which completes the delete button's accessibility label. */
  itemName: string;
  onDelete: () => void;
}

/** Reveals a delete button on a swipe to the left. Give the row `useDeleteAction` too, for screen readers. */
export function SwipeToDelete({
  itemName,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={t('common.deleteItem', { name: itemName })}
          style={styles.deleteButton}
          onPress={() => {
            haptics.trigger('impactMedium');
            swipeable.close();
            onDelete();
          }}
        >
          <Icon name="trash-can-outline" color="onDanger" />
          <AppText variant="caption" color="onDanger">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

/** Returns the props that add "Delete" to a row's screen reader actions. */
export function useDeleteAction(onDelete: () => void): AccessibilityProps {
  const { t } = useTranslation();
  return {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: onDelete,
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  deleteButton: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
