import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from '../../../libs/components/Icon/Icon';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  routineItemMoved,
  selectRoutineItems,
} from '../../../libs/redux/reducers/routineSlice';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-up', offset: -1 },
  { name: 'moveDown', icon: 'arrow-down', offset: 1 },
] as const;

interface ItemMove {
  name: string;
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** Returns "move up" and "move down", the alternatives to dragging an item, and its position as text. */
export function useItemMoves(itemId: string): {
  positionLabel: string;
  moves: ItemMove[];
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectRoutineItems);
  const fromIndex = items.findIndex(({ id }) => id === itemId);
  const formatPosition = (index: number): string =>
    t('routine.position', { position: index + 1, itemCount: items.length });
  return {
    positionLabel: formatPosition(fromIndex),
    moves: MOVES.map(({ name, icon, offset }) => {
      const toIndex = fromIndex + offset;
      return {
        name,
        icon,
        label: t(`routine.${name}`),
        isDisabled: toIndex < 0 || toIndex >= items.length,
        onPress() {
          dispatch(routineItemMoved({ fromIndex, toIndex }));
          AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
        },
      };
    }),
  };
}
