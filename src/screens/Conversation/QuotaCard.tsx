import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { Card } from '../../../libs/components/Card/Card';
import { useAppNavigation } from '../../navigation/routes';

export function QuotaCard({
  isChildMode,
}: {
  isChildMode: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title" align="center">
        {t('ask.quota.title')}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('ask.quota.message')}
      </AppText>
      <Button
        label={t('ask.quota.action')}
        variant="tonal"
        isSmall
        style={styles.button}
        onPress={() => navigation.navigate('Paywall', { isChildMode })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  button: { marginTop: 10 },
});
