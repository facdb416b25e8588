import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { subscriptionApi } from '../../../libs/api/subscriptionApi';
import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { isRenewingState } from '../../../libs/core/subscription/subscription';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { restorePurchases } from '../../../libs/redux/thunks/subscriptionThunks';
import { useSubscriptionSummary } from './useSubscriptionSummary';

function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase(): Promise<void> {
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchases());
    setIsRestoring(false);
    showToast({
      message: t(`premium.outcomes.${outcome}.message`),
      isError: outcome !== 'premium',
    });
  }

  return (
    <ListRow
      title={t(`premium.settings.${isRestoring ? 'restoring' : 'restore'}`)}
      leading={<IconBox name="restore" />}
      onPress={isRestoring ? undefined : restorePurchase}
    />
  );
}

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { state, date, openStorePage } = useSubscriptionSummary();
  const isAwaitingVerification = useAppSelector(
    ({ subscription }) => subscription.hasUnverifiedPurchase,
  );
  const hasNextPayment = state !== 'renewalDue' && isRenewingState(state);
  const { data: offer } = subscriptionApi.useGetOfferQuery(undefined, {
    skip: !hasNextPayment,
  });

  function getDetail(): string {
    if (isAwaitingVerification && state === 'free') {
      return t('premium.outcomes.unverified.title');
    }
    if (hasNextPayment && offer) {
      const price = t(`premium.price.${offer.period}`, {
        amount: offer.displayPrice,
      });
      return t('premium.settings.renewal', { date, price });
    }
    return t(`premium.states.${state}.detail`, { date });
  }

  return (
    <>
      <SectionHeader title={t('premium.settings.title')} isSubtle />
      <ListCard>
        <ListRow
          title={t(`premium.states.${state}.name`)}
          subtitle={getDetail()}
          leading={<IconBox name="crown-outline" />}
        />
        <RestoreRow />
        {(hasNextPayment || state === 'renewalDue') && (
          <ListRow
            title={t('premium.settings.cancel')}
            subtitle={t('premium.settings.cancelDetail')}
            leading={<IconBox name="close-circle-outline" />}
            onPress={openStorePage}
          />
        )}
      </ListCard>
    </>
  );
}
