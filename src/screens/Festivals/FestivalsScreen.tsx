import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { SearchField } from '../../../libs/components/Form/SearchField';
import { CardList } from '../../../libs/components/List/CardList';
import { Screen } from '../../../libs/components/Screen/Screen';
import { TabHeader } from '../../../libs/components/Screen/TabHeader';
import type { DeityId } from '../../../libs/core/deities/deities';
import { mergeCoincidingVrats } from '../../../libs/core/festivals/festivalEntries';
import { filterFestivals } from '../../../libs/core/festivals/filterFestivals';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { getCityLabel } from '../../../libs/core/format/cityNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { CARD_GAP, SCREEN_MARGIN } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { DeityFilter } from './DeityFilter';
import { FestivalListHeader } from './FestivalListHeader';
import { DatedFestivalRow } from './FestivalRow';
import { useFestivalYear } from './useFestivalYear';

export function FestivalsScreen(): ReactElement {
  const context = useTextContext();
  const { t, city, language, formatDate } = context;
  const navigation = useAppNavigation();
  const today = useToday();
  const { occurrences, isComplete } = useFestivalYear();
  const [deityId, setDeityId] = useState<DeityId | null>(null);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const deferredQuery = useDeferredValue(query ?? '');
  const entries = useMemo(
    () =>
      mergeCoincidingVrats(
        filterFestivals(occurrences, { query: deferredQuery, deityId }),
      ),
    [occurrences, deferredQuery, deityId],
  );

  function clearFilters(): void {
    setQuery(null);
    setDeityId(null);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('festivals.title')}
          subtitle={t('festivals.datesFor', {
            city: getCityLabel(city, language),
          })}
          actions={
            <>
              <IconButton
                icon={isSearching ? 'close' : 'magnify'}
                label={t(
                  isSearching ? 'festivals.closeSearch' : 'festivals.search',
                )}
                onPress={() => setQuery(isSearching ? null : '')}
              />
              <IconButton
                icon="export-variant"
                label={t('festivals.export.title')}
                onPress={() => navigation.navigate('FestivalExport')}
              />
              <IconButton
                icon="calendar-month-outline"
                label={t('panchang.calendar')}
                onPress={() =>
                  navigation.navigate('MonthCalendar', { date: today })
                }
              />
            </>
          }
        />
      }
    >
      <View style={styles.filters}>
        {isSearching && (
          <SearchField
            autoFocus
            placeholder={t('festivals.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <DeityFilter deityId={deityId} onChange={setDeityId} />
      </View>
      <CardList
        // A new key returns the list to its top. It also keeps a late layout event from reaching
        // a shortened list, for which FlashList throws.
        key={`${deityId}:${deferredQuery}`}
        items={entries}
        getKey={({ festivalId, date }) => `${festivalId}:${date}`}
        getSectionKey={({ date }) => date.slice(0, 7)}
        getSectionTitle={({ date }) =>
          formatDate(
            date,
            date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear',
          )
        }
        renderRow={entry => (
          <DatedFestivalRow entry={entry} context={context} />
        )}
        ListHeaderComponent={
          isSearching ? null : <FestivalListHeader deityId={deityId} />
        }
        ListEmptyComponent={
          isComplete ? (
            <EmptyState
              art="motif-sunrise"
              title={t('festivals.noResults.title')}
              message={t('festivals.noResults.message')}
              action={{
                label: t('festivals.noResults.action'),
                onPress: clearFilters,
              }}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
});
