import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { ListRow } from '../../../libs/components/List/ListRow';
import { getFestival } from '../../../libs/core/festivals/catalog';
import type { FestivalEntry } from '../../../libs/core/festivals/festivalEntries';
import { getOccurrenceName } from '../../../libs/core/festivals/festivalNames';
import { describeEntry } from '../../../libs/core/festivals/festivalTexts';
import type { TextContext } from '../../../libs/core/festivals/textContext';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { FestivalOccurrence } from '../../../libs/panchang';
import { useOpenFestival } from './useOpenFestival';

interface FestivalRowProps {
  occurrence: FestivalOccurrence;
  subtitle: string;
  /** The date that `trailing` shows, in words for a screen reader. */
  dateLabel?: string;
  trailing?: ReactNode;
}

/** A row that opens Festival Detail. */
export function FestivalRow({
  occurrence,
  subtitle,
  dateLabel,
  trailing,
}: FestivalRowProps): ReactElement {
  const name = getOccurrenceName(occurrence, useLanguage());
  const openFestival = useOpenFestival();
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      aria-label={[name, dateLabel, subtitle].filter(Boolean).join(', ')}
      leading={
        <ArtworkTile artwork={getFestival(occurrence.festivalId).artwork} />
      }
      trailing={trailing}
      onPress={() => openFestival(occurrence)}
    />
  );
}

interface DatedFestivalRowProps {
  entry: FestivalEntry;
  context: TextContext;
}

export const DatedFestivalRow = memo(
  function DatedFestivalRow({
    entry,
    context,
  }: DatedFestivalRowProps): ReactElement {
    const { formatDate } = context;
    return (
      <FestivalRow
        occurrence={entry}
        subtitle={describeEntry(entry, context)}
        dateLabel={formatDate(entry.date, 'weekdayDayMonthYear')}
        trailing={
          <View style={styles.date}>
            <AppText variant="headline">
              {formatDate(entry.date, 'day')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatDate(entry.date, 'shortWeekday')}
            </AppText>
          </View>
        }
      />
    );
  },
  // The list rebuilds its entries for each loaded month and each keystroke.
  (previous, next) =>
    previous.context === next.context &&
    previous.entry.festivalId === next.entry.festivalId &&
    previous.entry.date === next.entry.date &&
    previous.entry.coincidingVrat === next.entry.coincidingVrat,
);

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
});
