import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { CitySearchSheet } from '../../../libs/components/CitySearch/CitySearchSheet';
import { RashiGrid } from '../../../libs/components/RashiGrid/RashiGrid';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import {
  familyCitySelected,
  profileChanged,
  TRADITIONS,
} from '../../../libs/redux/reducers/profileSlice';
import { settingsChanged } from '../../../libs/redux/reducers/settingsSlice';

interface PreferenceSheetProps {
  onClose: () => void;
}

export function LanguageSheet({ onClose }: PreferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={LANGUAGES.map(value => ({
        value,
        label: LANGUAGE_NAMES[value],
      }))}
      selectedValue={useLanguage()}
      onSelect={language => dispatch(settingsChanged({ language }))}
      onClose={onClose}
    />
  );
}

export function TraditionSheet({
  onClose,
}: PreferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionSheet
      title={t('settings.tradition')}
      options={TRADITIONS.map(value => ({
        value,
        label: t(`calendar.tradition.${value}`),
        description: `${t(`onboarding.${value}.rule`)}\n${t(`onboarding.${value}.regions`)}`,
      }))}
      selectedValue={useProfile().tradition}
      onSelect={tradition => dispatch(profileChanged({ tradition }))}
      onClose={onClose}
    />
  );
}

export function RashiSheet({ onClose }: PreferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { zodiacSign } = useProfile();

  function selectSign(sign: number | null): void {
    dispatch(profileChanged({ zodiacSign: sign }));
    onClose();
  }

  return (
    <Sheet title={t('onboarding.rashiTitle')} onClose={onClose}>
      <RashiGrid selectedSign={zodiacSign} onSelect={selectSign} />
      <Button
        label={t('settings.noRashi')}
        variant="text"
        onPress={() => selectSign(null)}
      />
    </Sheet>
  );
}

export function FamilyCitySheet({
  onClose,
}: PreferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <CitySearchSheet
      title={t('settings.familyCity')}
      hint={t('settings.familyCityHint')}
      onSelect={city => dispatch(familyCitySelected(city))}
      onClose={onClose}
    />
  );
}
