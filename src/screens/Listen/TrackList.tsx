import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../../libs/components/List/CardList';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import type { Track } from '../../../libs/core/tracks/catalog';
import { isTrackLocked } from '../../../libs/core/tracks/tracks';
import { CARD_GAP } from '../../../libs/styles';
import { usePlayTrack } from '../Player/usePlayTrack';
import { TrackRow } from './TrackRow';

interface TrackListProps {
  tracks: Track[];
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Makes it a list of downloads, whose rows show a size and a delete button. */
  onDelete?: (track: Track) => void;
}

export function TrackList({
  tracks,
  header,
  emptyState,
  onDelete,
}: TrackListProps): ReactElement {
  const isPremium = useIsPremium();
  const playTrack = usePlayTrack();
  return (
    <CardList
      items={tracks}
      getKey={track => track.id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderRow={track => (
        <TrackRow
          track={track}
          isLocked={isTrackLocked(track, isPremium)}
          onPlay={playTrack}
          onDelete={onDelete}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
