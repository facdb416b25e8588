import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../../libs/api/apiError';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { Banner } from '../../../libs/components/Feedback/Banner';
import { ErrorState } from '../../../libs/components/Feedback/ErrorState';
import { Note } from '../../../libs/components/Feedback/Note';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { useShareText } from '../../../libs/core/hooks/useShareText';
import { formatShareText } from '../../../libs/core/horoscope/reading';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectPeople } from '../../../libs/redux/reducers/kundliSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { ReadingCard, ReadingSkeleton } from './ReadingCard';
import { SignPicker } from './SignPicker';
import { useReading } from './useReading';

const FIRST_SIGN = 1;

export function HoroscopeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  const { formatDate } = useFormatters();
  const { getSignName } = useCalendarNames();
  const shareText = useShareText();
  const { zodiacSign } = useProfile();
  const hasKundli = useAppSelector(selectPeople).length > 0;
  const today = useToday();
  const [chosenSign, setChosenSign] = useState<number | null>(null);
  const firstSign = zodiacSign ?? FIRST_SIGN;
  const sign = chosenSign ?? firstSign;
  const { reading, error, isFetching, retry } = useReading(sign, today);
  const readingDate = formatDate(reading?.date ?? today, 'weekdayDayMonth');
  const hasFailed = !reading && error !== undefined && !isFetching;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('horoscope.title')}
          subtitle={readingDate}
          actions={
            reading && (
              <IconButton
                icon="share-variant-outline"
                label={t('horoscope.share')}
                onPress={() =>
                  shareText(
                    formatShareText(t, reading, {
                      sign: getSignName(sign),
                      date: readingDate,
                    }),
                  )
                }
              />
            )
          }
        />
      }
    >
      <SignPicker
        firstSign={firstSign}
        selectedSign={sign}
        onSelect={setChosenSign}
      />
      {reading && reading.date !== today && (
        <Banner
          icon="cloud-off-outline"
          title={t(
            error?.code === 'offline'
              ? 'common.offline'
              : 'horoscope.errorTitle',
          )}
          message={t('horoscope.savedReading', { date: readingDate })}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {reading && <ReadingCard reading={reading} />}
      {!reading && !hasFailed && <ReadingSkeleton sign={sign} />}
      {hasFailed && (
        <ErrorState
          title={t('horoscope.errorTitle')}
          message={
            error.code === 'not_found'
              ? t('horoscope.notPublished')
              : getErrorText(t, error)
          }
          onRetry={retry}
        />
      )}
      <ListCard>
        <ListRow
          leading={
            <IconBox name="rhombus-split-outline" tone="info" size={44} />
          }
          title={t('horoscope.myKundli')}
          subtitle={t(
            zodiacSign ? 'horoscope.myKundliHint' : 'horoscope.findRashiHint',
          )}
          onPress={() =>
            navigation.navigate(hasKundli ? 'KundliList' : 'BirthDetails')
          }
        />
      </ListCard>
      {reading && (
        <Note
          isCentered
          text={`${t('horoscope.moonSignNote')}\n${t('horoscope.disclaimer')}`}
        />
      )}
    </Screen>
  );
}
