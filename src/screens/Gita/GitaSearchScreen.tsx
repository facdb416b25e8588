import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../libs/components/Chip/Chip';
import { SearchField } from '../../../libs/components/Form/SearchField';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../../libs/components/Screen/ScreenScrollView';
import { getSearchIndex } from '../../../libs/core/gita/search/searchIndex';
import { SCREEN_MARGIN } from '../../../libs/styles';
import { SearchResults } from './SearchResults';

function SearchExamples({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <SectionHeader isSubtle title={t('gita.search.examplesTitle')} />
      <View style={styles.examples}>
        {t('gita.search.examples', { returnObjects: true }).map(example => (
          <Chip
            key={example}
            icon="magnify"
            label={example}
            onPress={() => onSelect(example)}
          />
        ))}
      </View>
    </ScreenScrollView>
  );
}

export function GitaSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  // Loading the index while the keyboard opens keeps it out of the first keystroke.
  useEffect(() => {
    getSearchIndex();
  }, []);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('gita.search.title')} />}
    >
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('gita.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {deferredQuery === '' ? (
        <SearchExamples onSelect={setQuery} />
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 12,
  },
});
