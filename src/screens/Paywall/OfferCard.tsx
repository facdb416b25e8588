import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { useToday } from '../../../libs/core/hooks/useClock';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import type { SubscriptionOffer } from '../../../libs/core/services';
import { addDays } from '../../../libs/panchang';
import { createThemedStyles, RADII } from '../../../libs/styles';

interface TrialStepProps {
  title: string;
  text: string;
  isFirst?: boolean;
}

function TrialStep({
  title,
  text,
  isFirst = false,
}: TrialStepProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.marker}>
        <Icon
          name={isFirst ? 'circle' : 'circle-outline'}
          size={14}
          color="artworkAccent"
        />
        {isFirst && <View style={styles.connector} />}
      </View>
      <View style={styles.stepText}>
        <AppText variant="value" color="onArtwork">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** The stores require the recurring price to be the most prominent amount. */
export function OfferCard({
  offer,
}: {
  offer: SubscriptionOffer;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const { displayPrice, period, trialDayCount } = offer;
  const price = t(`premium.price.${period}`, { amount: displayPrice });
  return (
    <View style={styles.card}>
      <View accessible style={styles.price}>
        <AppText variant="headline" color="onArtwork">
          {price}
        </AppText>
        {!!trialDayCount && (
          <AppText variant="label" color="artworkAccent">
            {t('premium.paywall.afterTrial', { dayCount: trialDayCount })}
          </AppText>
        )}
      </View>
      {trialDayCount ? (
        <>
          <TrialStep
            isFirst
            title={t('common.today')}
            text={t('premium.paywall.trialStart')}
          />
          <TrialStep
            title={formatDate(addDays(today, trialDayCount), 'dayMonth')}
            text={t('premium.paywall.trialEnd', { price })}
          />
        </>
      ) : (
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {t('premium.paywall.chargedToday')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.artworkSurface,
  },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  step: { flexDirection: 'row', gap: 14 },
  marker: { alignItems: 'center', paddingTop: 4 },
  connector: {
    flex: 1,
    width: 1.5,
    marginBottom: -12,
    backgroundColor: colors.artworkBorder,
  },
  stepText: { flex: 1 },
}));
