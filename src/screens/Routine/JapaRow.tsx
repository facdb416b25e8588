import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListRow } from '../../../libs/components/List/ListRow';
import { useAppNavigation } from '../../navigation/routes';

export function JapaRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('routine.japa.title')}
      leading={<IconBox name="dots-circle" size={26} isRound />}
      onPress={() => navigation.navigate('Japa')}
    />
  );
}
