import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { SunriseScene } from '../../../libs/components/Sky/SunriseScene';
import { APP_VERSION } from '../../../libs/core/appVersion';
import { RADII } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { TextSections } from './TextSections';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <SunriseScene sunSize={72} style={styles.scene}>
        <AppText variant="display" color="onArtwork">
          {t('common.appName')}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {t('settings.about.version', { version: APP_VERSION })}
        </AppText>
      </SunriseScene>
      <ListCard>
        <ListRow
          title={t('legal.privacy.title')}
          leading={<IconBox name="shield-check-outline" />}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title={t('legal.terms.title')}
          leading={<IconBox name="file-document-outline" />}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          title={t('settings.about.licences')}
          leading={<IconBox name="scale-balance" />}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
      <TextSections
        sections={t('settings.about.sections', { returnObjects: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    paddingTop: 20,
    paddingBottom: 120,
    borderRadius: RADII.hero,
  },
});
