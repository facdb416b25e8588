import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import type { GitaStackParams } from '../../navigation/stacks/GitaStack';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<GitaStackParams>();
  return (
    <IconButton
      icon="magnify"
      label={t('gita.search.title')}
      onPress={() => navigation.navigate('GitaSearch')}
    />
  );
}

export function BookmarksButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<GitaStackParams>();
  return (
    <IconButton
      icon="bookmark-multiple-outline"
      label={t('gita.bookmarks.title')}
      onPress={() => navigation.navigate('Bookmarks')}
    />
  );
}
