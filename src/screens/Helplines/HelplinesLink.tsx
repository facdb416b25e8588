import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type ButtonProps,
} from '../../../libs/components/Button/Button';
import { useAppNavigation } from '../../navigation/routes';

/** The "Need help now?" button, by default as quiet text. */
export function HelplinesLink(
  props: Pick<ButtonProps, 'variant' | 'isSmall' | 'style'>,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('ask.helplines.title')}
      icon="lifebuoy"
      variant="text"
      isSmall
      onPress={() => navigation.navigate('Helplines')}
      {...props}
    />
  );
}
