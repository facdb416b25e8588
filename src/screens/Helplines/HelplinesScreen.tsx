import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Note } from '../../../libs/components/Feedback/Note';
import { PickerField } from '../../../libs/components/Form/PickerField';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import {
  groupHelplines,
  listHelplineCountries,
} from '../../../libs/core/helplines/helplines';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { getLocalizedField } from '../../../libs/localization';
import { HelplineRow } from './HelplineRow';

const OTHER_COUNTRY_CODE = 'other';
const ADVICE = [
  { id: 'emergency', icon: 'hospital-box-outline' },
  { id: 'company', icon: 'account-heart-outline' },
  { id: 'safety', icon: 'shield-outline' },
] as const;

export function HelplinesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [countryCode, setCountryCode] = useState(useCity().countryCode);
  const [isChoosing, setIsChoosing] = useState(false);
  const countries = listHelplineCountries(language);
  const country = countries.find(({ code }) => code === countryCode);
  const otherCountryName = t('ask.helplines.otherCountry');

  return (
    <Screen header={<ScreenHeader title={t('ask.helplines.title')} />}>
      <AppText role="heading" variant="headline" align="center">
        {t('ask.helplines.heading')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('ask.helplines.message')}
      </AppText>
      <PickerField
        label={t('ask.helplines.country')}
        value={country ? getLocalizedField(country, 'name', language) : null}
        placeholder={otherCountryName}
        icon="chevron-down"
        onPress={() => setIsChoosing(true)}
      />
      {groupHelplines(country?.helplines ?? []).map(({ kind, helplines }) => (
        <Fragment key={kind}>
          <SectionHeader title={t(`ask.helplines.kinds.${kind}`)} isSubtle />
          <ListCard>
            {helplines.map(helpline => (
              <HelplineRow key={helpline.number} helpline={helpline} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <SectionHeader title={t('ask.helplines.advice.title')} isSubtle />
      <ListCard>
        {ADVICE.map(({ id, icon }) => (
          <ListRow
            key={id}
            title={t(`ask.helplines.advice.${id}`)}
            leading={<IconBox name={icon} tone="info" />}
          />
        ))}
      </ListCard>
      {country && <Note text={t('ask.helplines.note')} />}
      {isChoosing && (
        <OptionSheet
          title={t('ask.helplines.country')}
          options={[
            ...countries.map(option => ({
              value: option.code,
              label: getLocalizedField(option, 'name', language),
            })),
            { value: OTHER_COUNTRY_CODE, label: otherCountryName },
          ]}
          selectedValue={country?.code ?? OTHER_COUNTRY_CODE}
          onSelect={setCountryCode}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
