import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { Track } from '../../../libs/core/tracks/catalog';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { deleteDownload } from '../../../libs/redux/thunks/libraryThunks';

interface DeleteDownloadSheetProps {
  track: Track;
  onClose: () => void;
}

export function DeleteDownloadSheet({
  track,
  onClose,
}: DeleteDownloadSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const title = getLocalizedField(track, 'title', useLanguage());
  return (
    <ConfirmSheet
      title={t('listen.downloads.deleteTitle')}
      message={t('listen.downloads.deleteMessage', { title })}
      confirmLabel={t('listen.downloads.deleteConfirm')}
      onClose={onClose}
      onConfirm={async () => {
        if (!(await dispatch(deleteDownload(track.id)))) {
          showToast({
            message: t('listen.errors.delete', { title }),
            isError: true,
          });
        }
      }}
    />
  );
}
