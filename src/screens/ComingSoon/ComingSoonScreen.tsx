import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../../../libs/components/Feedback/Note';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { UPCOMING_FEATURES } from '../../../libs/redux/reducers/comingSoonSlice';
import { FeatureTile } from './FeatureTile';

export function ComingSoonScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('comingSoon.title')} />}>
      {UPCOMING_FEATURES.map(feature => (
        <FeatureTile key={feature} feature={feature} />
      ))}
      <Note text={t('comingSoon.note')} isCentered />
    </Screen>
  );
}
