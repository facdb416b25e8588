import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import type { RoutineItem } from '../../../libs/core/routine/routineItem';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { deleteRoutineItem } from '../../../libs/redux/thunks/routineThunks';

interface DeleteItemButtonProps {
  item: RoutineItem;
  onDeleted: () => void;
}

export function DeleteItemButton({
  item,
  onDeleted,
}: DeleteItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('common.deleteItem', { name: item.title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('routine.delete.title')}
          message={t('routine.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            dispatch(deleteRoutineItem(item.id));
            onDeleted();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
