import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  bookmarkAdded,
  bookmarkDeleted,
  selectBookmark,
} from '../../../libs/redux/reducers/gitaSlice';

interface BookmarkControl {
  isBookmarked: boolean;
  /** Adds the bookmark, or deletes it and offers to undo that. */
  toggleBookmark: () => void;
}

export function useBookmark(verseRef: string): BookmarkControl {
  const { t } = useTranslation();
  const { clock, device, haptics } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const bookmark = useAppSelector(state => selectBookmark(state, verseRef));

  function toggleBookmark(): void {
    haptics.trigger('impactLight');
    if (!bookmark) {
      const createdAt = new Date(clock.getTime()).toISOString();
      dispatch(bookmarkAdded({ id: device.createUuid(), verseRef, createdAt }));
      return;
    }
    dispatch(bookmarkDeleted(verseRef));
    showToast({
      message: t('gita.bookmarks.deleted', { verseRef }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(bookmarkAdded(bookmark)),
      },
    });
  }

  return { isBookmarked: !!bookmark, toggleBookmark };
}
