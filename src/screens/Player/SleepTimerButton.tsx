import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import { useClockValue } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { MINUTE_MS } from '../../../libs/panchang/time/units';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { setSleepTimer } from '../../../libs/redux/thunks/playerThunks';
import { TransportButton } from './TransportButton';

const MINUTE_COUNTS = [0, 5, 10, 20, 30, 45, 60];

export function SleepTimerButton(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timer = useAppSelector(state => state.player.sleepTimer);
  const remainingMinuteCount = useClockValue(instantMs =>
    timer ? Math.ceil((timer.endsAt - instantMs) / MINUTE_MS) : 0,
  );
  const isActive = timer !== null && remainingMinuteCount > 0;
  const duration = formatDuration(remainingMinuteCount * MINUTE_MS);
  return (
    <>
      <TransportButton
        icon="timer-outline"
        label={
          isActive
            ? t('listen.sleepTimer.activeLabel', { duration })
            : t('listen.sleepTimer.title')
        }
        caption={isActive ? duration : t('listen.sleepTimer.caption')}
        isActive={isActive}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('listen.sleepTimer.title')}
          options={MINUTE_COUNTS.map(value => ({
            value,
            label: value
              ? formatDuration(value * MINUTE_MS)
              : t('listen.sleepTimer.off'),
          }))}
          selectedValue={isActive ? timer.minuteCount : 0}
          onSelect={minuteCount => dispatch(setSleepTimer(minuteCount))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
