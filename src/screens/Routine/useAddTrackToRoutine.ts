import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  routineItemSaved,
  selectRoutineItems,
} from '../../../libs/redux/reducers/routineSlice';

type AddTrackToRoutine = (track: { id: string; title: string }) => void;

/** Returns a function that adds an item linked to `track`, unless one exists, and shows the result in a toast. */
export function useAddTrackToRoutine(): AddTrackToRoutine {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const items = useAppSelector(selectRoutineItems);
  return ({ id: trackId, title }) => {
    if (items.some(item => item.trackId === trackId)) {
      return showToast({ message: t('routine.alreadyAdded', { title }) });
    }
    dispatch(routineItemSaved({ id: device.createUuid(), title, trackId }));
    showToast({ message: t('routine.added', { title }) });
  };
}
