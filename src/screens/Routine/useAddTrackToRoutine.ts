import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectRoutineItems } from '../../../libs/redux/reducers/routineSlice';
import { saveRoutineItem } from '../../../libs/redux/thunks/routineThunks';

type AddTrackToRoutine = (track: { id: string; title: string }) => void;

/** Returns a function that adds an item linked to `track`, unless one exists, and shows the result in a toast. */
export function useAddTrackToRoutine(): AddTrackToRoutine {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const items = useAppSelector(selectRoutineItems);
  return ({ id: trackId, title }) => {
    if (items.some(item => item.trackId === trackId)) {
      return showToast({ message: t('routine.alreadyAdded', { title }) });
    }
    dispatch(saveRoutineItem({ title, trackId, reminderTime: null }));
    showToast({ message: t('routine.added', { title }) });
  };
}
