import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import type { BillingOutcome } from '../../../libs/redux/thunks/subscriptionThunks';

const ERROR_OUTCOMES: BillingOutcome[] = [
  'failed',
  'rejected',
  'store_unavailable',
];

/** Explains an outcome that leaves the user on the Paywall. Closing the payment sheet needs no message. */
export function PurchaseNotice({
  outcome,
}: {
  outcome: BillingOutcome;
}): ReactElement | null {
  const { t } = useTranslation();
  if (outcome === 'dismissed' || outcome === 'premium') {
    return null;
  }
  const isError = ERROR_OUTCOMES.includes(outcome);
  return (
    <Banner
      tone={isError ? 'danger' : 'info'}
      icon={isError ? 'alert-circle-outline' : 'information-outline'}
      title={t(`premium.outcomes.${outcome}.title`)}
      message={t(`premium.outcomes.${outcome}.message`)}
    />
  );
}
