import type { ReactElement } from 'react';

import {
  Button,
  type ButtonProps,
} from '../../../libs/components/Button/Button';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { Language } from '../../../libs/core/services';
import { getI18n } from '../../../libs/localization';
import { useAppNavigation } from '../../navigation/routes';

interface HelplinesLinkProps extends Pick<ButtonProps, 'variant' | 'isSmall'> {
  /** The language of a reply that names the button. Defaults to the app's. */
  language?: Language;
}

/** The "Need help now?" button, by default as quiet text. */
export function HelplinesLink({
  language,
  ...buttonProps
}: HelplinesLinkProps): ReactElement {
  const appLanguage = useLanguage();
  const { t } = getI18n(language ?? appLanguage);
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('ask.helplines.title')}
      icon="lifebuoy"
      variant="text"
      isSmall
      onPress={() => navigation.navigate('Helplines')}
      {...buttonProps}
    />
  );
}
