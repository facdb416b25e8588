import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { City } from '../../core/cities';
import { CARD_GAP } from '../../styles';
import { Note } from '../Feedback/Note';
import { Sheet } from '../Sheet/Sheet';
import { CityResults } from './CityResults';
import { CitySearchField } from './CitySearchField';

interface CitySearchSheetProps {
  title: string;
  /** Shown until the user types. */
  hint: string;
  onSelect: (city: City) => void;
  /** Called before `onSelect` too. The caller unmounts the sheet here. */
  onClose: () => void;
}

export function CitySearchSheet({
  title,
  hint,
  onSelect,
  onClose,
}: CitySearchSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  return (
    <Sheet title={title} onClose={onClose}>
      {/* The minimum height keeps the field still while the number of results changes. */}
      <View style={{ minHeight: height * 0.7, gap: CARD_GAP }}>
        <CitySearchField
          autoFocus

          value={query}
          onChangeText={setQuery}
        />
        {query.trim() === '' ? (
          <Note text={hint} />
        ) : (
          <CityResults
            query={query}
            onSelect={city => {
              onClose();
              onSelect(city);
            }}
          />
        )}
      </View>
    </Sheet>
  );
}
