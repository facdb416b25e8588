import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { subscriptionApi } from '../../../libs/api/subscriptionApi';
import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { OfferCard } from './OfferCard';
import { PurchaseNotice } from './PurchaseNotice';
import type { PurchaseFlow } from './usePurchaseFlow';

/** The store's offer, the result of the last action and the main button. */
export function OfferSection({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation();
  const { runningAction, outcome, hasUnverifiedPurchase, runAction } = flow;
  const {
    data: offer,
    isFetching,
    refetch,
  } = subscriptionApi.useGetOfferQuery();

  // The user has paid, so the only action left is to send the receipt again.
  if (hasUnverifiedPurchase) {
    return (
      <>
        <PurchaseNotice outcome="unverified" />
        <Button
          label={t('premium.paywall.verify')}
          variant="artwork"
          icon="refresh"
          isLoading={runningAction === 'verify'}
          onPress={() => runAction('verify')}
        />
      </>
    );
  }
  if (!offer) {
    return (
      <View style={styles.placeholder}>
        {!isFetching && (
          <PurchaseNotice outcome={outcome ?? 'store_unavailable'} />
        )}
        <Button
          label={t(isFetching ? 'common.loading' : 'common.tryAgain')}
          variant="artwork"
          isLoading={isFetching}
          onPress={refetch}
        />
      </View>
    );
  }
  return (
    <>
      <OfferCard offer={offer} />
      {outcome && <PurchaseNotice outcome={outcome} />}
      <Button
        label={
          offer.trialDayCount
            ? t('premium.paywall.startTrial', { dayCount: offer.trialDayCount })
            : t('premium.paywall.subscribe')
        }
        variant="artwork"
        isLoading={runningAction === 'purchase'}
        onPress={() => runAction('purchase')}
      />
      <AppText variant="caption" color="onArtworkSecondary" align="center">
        {t(`premium.paywall.renewal.${offer.period}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 280, justifyContent: 'flex-end', gap: 12 },
});
