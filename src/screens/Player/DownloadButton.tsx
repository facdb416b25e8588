import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { Track } from '../../../libs/core/tracks/catalog';
import { formatFileSize } from '../../../libs/core/tracks/trackFormat';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { downloadTrack } from '../../../libs/redux/thunks/libraryThunks';
import { useAppNavigation } from '../../navigation/routes';
import { DeleteDownloadSheet } from '../Listen/DeleteDownloadSheet';
import { TransportButton } from './TransportButton';
import { useDownloadPercent } from './useDownloadPercent';

export function DownloadButton({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const title = getLocalizedField(track, 'title', useLanguage());
  const percent = useDownloadPercent(track.id);
  const isDownloaded = useAppSelector(
    state => track.id in state.library.downloads,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showFailure(message: string): void {
    const action = { label: t('common.retry'), onPress: startDownload };
    showToast({ message, isError: true, action });
  }

  async function startDownload(): Promise<void> {
    switch (await dispatch(downloadTrack(track))) {
      case 'skipped':
        return;
      case 'downloaded':
        return showToast({ message: t('listen.downloads.ready', { title }) });
      case 'premium_required':
        return navigation.navigate('Paywall', { trackId: track.id });
      case 'offline':
        return showFailure(t('common.errors.offline'));
      case 'storage_full':
        return showFailure(t('listen.errors.storageFull'));
      default:
        return showFailure(t('listen.errors.download', { title }));
    }
  }

  if (isDownloaded) {
    return (
      <>
        <TransportButton
          icon="check-circle-outline"
          label={t('listen.downloads.savedLabel')}
          caption={t('listen.downloads.saved')}
          isActive
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <DeleteDownloadSheet
            track={track}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }
  const isDownloading = percent !== null;
  return (
    <TransportButton
      icon={isDownloading ? 'progress-download' : 'download-outline'}
      label={
        isDownloading
          ? t('listen.downloads.progress', { percent })
          : t('listen.downloads.saveLabel', {
              size: formatFileSize(track.sizeBytes),
            })
      }
      caption={isDownloading ? `${percent}%` : t('common.save')}
      isActive={isDownloading}
      onPress={startDownload}
    />
  );
}
