import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type ButtonProps,
} from '../../../libs/components/Button/Button';
import { getVerseMeaning, type Verse } from '../../../libs/core/gita/verses';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { useScreenReadAloud } from './useScreenReadAloud';

interface ReadAloudButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  verse: Verse;
}

/** Reads the verse's meaning and lesson. */
export function ReadAloudButton({
  verse,
  ...buttonProps
}: ReadAloudButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = `${getVerseMeaning(verse, language)}\n\n${getLocalizedField(verse, 'lesson', language)}`;
  const { isReading, toggleReading } = useScreenReadAloud(text, language);
  return (
    <Button
      {...buttonProps}
      isSmall
      icon={isReading ? 'stop' : 'volume-high'}
      label={t(isReading ? 'common.readAloud.stop' : 'common.readAloud.start')}
      onPress={toggleReading}
    />
  );
}
