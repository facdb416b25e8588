import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';

const TERMS = [
  'tithi',
  'paksha',
  'nakshatra',
  'yoga',
  'karana',
  'abhijitMuhurat',
  'brahmaMuhurat',
  'rahukaal',
  'yamaganda',
  'gulika',
  'choghadiya',
  'samvat',
] as const;

export const Glossary = memo(function Glossary(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('panchang.glossary')} />
      <ListCard>
        {TERMS.map(term => (
          <ListRow
            key={term}
            title={t(`calendar.terms.${term}`)}
            subtitle={t(`panchang.meanings.${term}`)}
          />
        ))}
      </ListCard>
    </>
  );
});
