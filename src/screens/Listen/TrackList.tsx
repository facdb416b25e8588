import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCardItem } from '../../../libs/components/List/ListCardItem';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import type { Track } from '../../../libs/core/tracks/catalog';
import { isTrackLocked } from '../../../libs/core/tracks/tracks';
import { CARD_GAP, SCREEN_MARGIN } from '../../../libs/styles';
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
    <FlashList
      data={tracks}
      keyExtractor={track => track.id}
      // A change of filter must leave the filters in view, not follow a row.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: track, index }) => (
        <ListCardItem
          isFirst={index === 0}
          isLast={index === tracks.length - 1}
        >
          <TrackRow
            track={track}
            isLocked={isTrackLocked(track, isPremium)}
            onPlay={playTrack}
            onDelete={onDelete}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
