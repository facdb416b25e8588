import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useClockValue, useToday } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import {
  getSubscriptionState,
  isRenewalUnconfirmed,
  type SubscriptionState,
} from '../../../libs/core/subscription/subscription';
import { getCivilDate } from '../../../libs/panchang';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectSubscription } from '../../../libs/redux/reducers/subscriptionSlice';

interface SubscriptionSummary {
  /** `renewalDue` replaces a renewing state whose payment date has passed without a status. */
  state: SubscriptionState | 'renewalDue';
  /** The formatted date on which the period ends; empty when free. */
  date: string;
  /** Opens the store's page, the only place where a subscription can be changed or cancelled. */
  openStorePage: () => void;
}

export function useSubscriptionSummary(): SubscriptionSummary {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useCity();
  const { billing, device } = useServices();
  const showToast = useShowToast();
  const subscription = useAppSelector(selectSubscription);
  const state = useClockValue(instantMs =>
    isRenewalUnconfirmed(subscription, instantMs)
      ? 'renewalDue'
      : getSubscriptionState(subscription, instantMs),
  );
  const today = useToday();
  const { periodEndsAt } = subscription;
  const endDate =
    periodEndsAt && getCivilDate(Date.parse(periodEndsAt), timeZone);
  const isThisYear = endDate?.slice(0, 4) === today.slice(0, 4);
  return {
    state,
    date: endDate
      ? formatDate(endDate, isThisYear ? 'dayMonth' : 'shortDayMonthYear')
      : '',
    openStorePage: () =>
      device.openUrl(billing.getCancelInfo().url).catch(() =>
        showToast({
          message: t('premium.settings.storeFailed'),
          isError: true,
        }),
      ),
  };
}
