import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getCityTable } from '../../core/cities/cityTable';
import { SearchField, type SearchFieldProps } from '../Form/SearchField';

export function CitySearchField(
  props: Omit<SearchFieldProps, 'placeholder'>,
): ReactElement {
  const { t } = useTranslation();
  // Loading the table takes longer than a frame, so it must not fall on the first keystroke.
  useEffect(() => {
    getCityTable();
  }, []);
  return <SearchField {...props} placeholder={t('location.search')} />;
}
