import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import { MIN_TOUCH_SIZE } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';

export function PaywallLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const links = [
    { key: 'continueFree', onPress: () => navigation.goBack() },
    {
      key: 'terms',
      onPress: () => navigation.navigate('Legal', { document: 'terms' }),
    },
    {
      key: 'privacy',
      onPress: () => navigation.navigate('Legal', { document: 'privacy' }),
    },
  ] as const;
  return (
    <View>
      <AppText variant="caption" color="onArtworkSecondary" align="center">
        {t('premium.paywall.alwaysFree')}
      </AppText>
      <View style={styles.links}>
        {links.map(({ key, onPress }) => (
          <Touchable
            key={key}
            role="link"
            style={styles.link}
            onPress={onPress}
          >
            <AppText variant="label" color="onArtwork" style={styles.label}>
              {t(`premium.paywall.${key}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  label: { textDecorationLine: 'underline' },
});
