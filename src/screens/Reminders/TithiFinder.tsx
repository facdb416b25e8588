import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySearchSheet } from '../../../libs/components/CitySearch/CitySearchSheet';
import { Note } from '../../../libs/components/Feedback/Note';
import { DateTimeField } from '../../../libs/components/Form/DateTimeField';
import { PickerField } from '../../../libs/components/Form/PickerField';
import type { City } from '../../../libs/core/cities';
import { getCityLabel } from '../../../libs/core/format/cityNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useCity } from '../../../libs/core/hooks/useProfile';
import {
  computeLunarDate,
  FIRST_SUPPORTED_DATE,
  type LunarDate,
} from '../../../libs/panchang';

interface OriginalMoment {
  date: string | null;
  time: string | null;
  city: City;
}

interface TithiFinderProps {
  error?: string;
  onFind: (lunarDate: LunarDate) => void;
}

/** Finds the lunar month and tithi of a past date, time and place. */
export function TithiFinder({ error, onFind }: TithiFinderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const profileCity = useCity();
  const [moment, setMoment] = useState<OriginalMoment>({
    date: null,
    time: null,
    city: profileCity,
  });
  const [isAdhika, setIsAdhika] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function changeMoment(changes: Partial<OriginalMoment>): void {
    const { date, time, city } = { ...moment, ...changes };
    setMoment({ date, time, city });
    if (date) {
      const lunarDate = computeLunarDate(date, city, time);
      setIsAdhika(lunarDate.lunarMonth.isAdhika);
      onFind(lunarDate);
    }
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('reminders.form.originalDate')}
        value={moment.date}
        minimumDate={FIRST_SUPPORTED_DATE}
        maximumDate={today}
        error={error}
        onChange={date => changeMoment({ date })}
      />
      <DateTimeField
        mode="time"
        label={t('reminders.form.originalTime')}
        value={moment.time}
        placeholder={t('reminders.form.atSunrise')}
        onChange={time => changeMoment({ time })}
      />
      <PickerField
        label={t('reminders.form.place')}
        value={getCityLabel(moment.city, language)}
        placeholder={t('common.choose')}
        icon="map-marker-outline"
        onPress={() => setIsSearchOpen(true)}
      />
      {isAdhika && (
        <Note icon="information-outline" text={t('reminders.form.adhika')} />
      )}
      {isSearchOpen && (
        <CitySearchSheet
          title={t('reminders.form.place')}
          hint={t('reminders.form.placeHint')}
          onSelect={city => changeMoment({ city })}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
