import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../libs/components/Chip/Chip';
import { HorizontalScroller } from '../../../libs/components/Screen/HorizontalScroller';
import {
  DEITIES,
  type DeityId,
  getDeityArtwork,
} from '../../../libs/core/deities/deities';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';

interface DeityFilterProps {
  deityId: DeityId | null;
  onChange: (deityId: DeityId | null) => void;
}

export const DeityFilter = memo(function DeityFilter({
  deityId,
  onChange,
}: DeityFilterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <HorizontalScroller>
      <Chip
        label={t('common.all')}
        isSelected={deityId === null}
        onPress={() => onChange(null)}
      />
      {DEITIES.map(deity => (
        <Chip
          key={deity.id}
          label={getLocalizedField(deity, 'name', language)}
          art={getDeityArtwork(deity.id).motif}
          isSelected={deity.id === deityId}
          onPress={() => onChange(deity.id === deityId ? null : deity.id)}
        />
      ))}
    </HorizontalScroller>
  );
});
