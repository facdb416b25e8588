import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Screen } from '../../../libs/components/Screen/Screen';
import { TabHeader } from '../../../libs/components/Screen/TabHeader';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import {
  filterTracks,
  type TrackFilter,
} from '../../../libs/core/tracks/tracks';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { refreshCatalog } from '../../../libs/redux/thunks/libraryThunks';
import { useAppNavigation } from '../../navigation/routes';
import type { ListenStackParams } from '../../navigation/stacks/ListenStack';
import { OfflineBanner } from './OfflineBanner';
import { QuickPicks } from './QuickPicks';
import { TrackFilters } from './TrackFilters';
import { TrackList } from './TrackList';
import { useTracks } from './useTracks';

const EMPTY_FILTER: TrackFilter = { deityId: null, category: null };

export function ListenScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<ListenStackParams>();
  const dispatch = useAppDispatch();
  const tracks = useTracks();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matchingTracks = useMemo(
    () => filterTracks(tracks, filter),
    [tracks, filter],
  );
  const openDownloads = (): void => navigation.navigate('Downloads');

  useOnResume(() => dispatch(refreshCatalog()));

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('listen.title')}
          actions={
            <IconButton
              icon="download-outline"
              label={t('listen.downloads.title')}
              onPress={openDownloads}
            />
          }
        />
      }
    >
      <TrackList
        tracks={matchingTracks}
        header={
          <>
            <OfflineBanner onOpenDownloads={openDownloads} />
            <QuickPicks />
            <TrackFilters filter={filter} onChange={setFilter} />
          </>
        }
        emptyState={
          <EmptyState
            art="motif-sunrise"
            title={t('listen.noMatches.title')}
            message={t('listen.noMatches.message')}
            action={{
              label: t('listen.noMatches.action'),
              onPress: () => setFilter(EMPTY_FILTER),
            }}
          />
        }
      />
    </Screen>
  );
}
