import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '../../../libs/components/Form/Toggle';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { getZodiacIcon } from '../../../libs/components/Icon/zodiacIcons';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { getCityLabel } from '../../../libs/core/format/cityNames';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { LANGUAGE_NAMES } from '../../../libs/localization';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { profileChanged } from '../../../libs/redux/reducers/profileSlice';
import { useAppNavigation } from '../../navigation/routes';
import {
  FamilyCitySheet,
  LanguageSheet,
  RashiSheet,
  TraditionSheet,
} from './PreferenceSheets';

const SHEETS = {
  language: LanguageSheet,
  tradition: TraditionSheet,
  rashi: RashiSheet,
  familyCity: FamilyCitySheet,
};

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { getSignName } = useCalendarNames();
  const { city, tradition, zodiacSign, childModeDefault } = useProfile();
  const familyCity = useAppSelector(state => state.profile.familyCity);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  return (
    <>
      <SectionHeader title={t('settings.preferences')} isSubtle />
      <ListCard>
        <ListRow
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          leading={<IconBox name="translate" />}
          onPress={() => setSheetName('language')}
        />
        <ListRow
          title={t('location.title')}
          value={getCityLabel(city, language)}
          leading={<IconBox name="map-marker-outline" />}
          onPress={() => navigation.navigate('Location')}
        />
        <ListRow
          title={t('settings.familyCity')}
          value={getCityLabel(familyCity, language)}
          leading={<IconBox name="home-heart" />}
          onPress={() => setSheetName('familyCity')}
        />
        <ListRow
          title={t('settings.tradition')}
          value={t(`calendar.tradition.${tradition}`)}
          leading={<IconBox name="moon-waning-crescent" />}
          onPress={() => setSheetName('tradition')}
        />
        <ListRow
          title={t('settings.rashi')}
          value={zodiacSign ? getSignName(zodiacSign) : t('settings.notSet')}
          leading={<IconBox name={getZodiacIcon(zodiacSign ?? 1)} />}
          onPress={() => setSheetName('rashi')}
        />
        <ListRow
          title={t('settings.childModeDefault')}
          leading={<IconBox name="teddy-bear" />}
          controls={
            <Toggle
              label={t('settings.childModeDefault')}
              isOn={childModeDefault}
              onChange={isOn =>
                dispatch(profileChanged({ childModeDefault: isOn }))
              }
            />
          }
        />
      </ListCard>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </>
  );
}
