import type { ReactElement, ReactNode } from 'react';

import { CheckCircle } from '../../../libs/components/Form/CheckCircle';
import { ListRow } from '../../../libs/components/List/ListRow';
import type { RoutineItem } from '../../../libs/core/routine/routineItem';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectCompletedItemIds } from '../../../libs/redux/reducers/routineSlice';
import { toggleRoutineItem } from '../../../libs/redux/thunks/routineThunks';

interface ChecklistRowProps {
  item: RoutineItem;
  today: string;
  subtitle?: string;
  controls?: ReactNode;
}

/** A routine item as a checkbox for today. */
export function ChecklistRow({
  item,
  today,
  subtitle,
  controls,
}: ChecklistRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCompleted = useAppSelector(state =>
    selectCompletedItemIds(state, today).includes(item.id),
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isCompleted}
      title={item.title}
      titleColor={isCompleted ? 'textSecondary' : 'textPrimary'}
      subtitle={subtitle}
      leading={<CheckCircle isChecked={isCompleted} />}
      trailing={null}
      controls={controls}
      onPress={() => dispatch(toggleRoutineItem(item.id, today))}
    />
  );
}
