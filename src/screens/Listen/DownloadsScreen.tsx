import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Note } from '../../../libs/components/Feedback/Note';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import type { Track } from '../../../libs/core/tracks/catalog';
import { formatFileSize } from '../../../libs/core/tracks/trackFormat';
import { useAppSelector } from '../../../libs/redux/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { DeleteDownloadSheet } from './DeleteDownloadSheet';
import { TrackList } from './TrackList';
import { useTracks } from './useTracks';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [trackToDelete, setTrackToDelete] = useState<Track | null>(null);
  const downloads = useAppSelector(state => state.library.downloads);
  const downloadingIds = useAppSelector(
    state => Object.keys(state.library.downloadProgress),
    shallowEqual,
  );
  const tracks = useTracks().filter(
    ({ id }) => downloads[id] || downloadingIds.includes(id),
  );
  const totalBytes = tracks.reduce(
    (sum, { id }) => sum + (downloads[id]?.sizeBytes ?? 0),
    0,
  );
  const summary = t('listen.downloads.summary', {
    count: tracks.length,
    size: formatFileSize(totalBytes),
  });
  const hasTracks = tracks.length > 0;
  return (
    <Screen
      isScrollable={!hasTracks}
      header={
        <ScreenHeader
          title={t('listen.downloads.title')}
          subtitle={hasTracks ? summary : undefined}
        />
      }
    >
      {hasTracks ? (
        <TrackList
          tracks={tracks}
          header={<Note icon="airplane" text={t('listen.downloads.note')} />}
          onDelete={setTrackToDelete}
        />
      ) : (
        <EmptyState
          art="motif-sunrise"
          title={t('listen.downloads.emptyTitle')}
          message={t('listen.downloads.emptyMessage')}
          action={{
            label: t('listen.downloads.emptyAction'),
            onPress: navigation.goBack,
          }}
        />
      )}
      {trackToDelete && (
        <DeleteDownloadSheet
          track={trackToDelete}
          onClose={() => setTrackToDelete(null)}
        />
      )}
    </Screen>
  );
}
