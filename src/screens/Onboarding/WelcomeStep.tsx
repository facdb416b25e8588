import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { Grid } from '../../../libs/components/Grid/Grid';
import { LightStatusBar } from '../../../libs/components/Screen/LightStatusBar';
import { SunriseScene } from '../../../libs/components/Sky/SunriseScene';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getI18n, LANGUAGES } from '../../../libs/localization';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { settingsChanged } from '../../../libs/redux/reducers/settingsSlice';
import { SKY_PALETTES } from '../../../libs/styles';
import type { OnboardingStepProps } from '../../navigation/OnboardingNavigator';
import { LanguageOption } from './LanguageOption';

export function WelcomeStep({
  navigation,
}: OnboardingStepProps<'WelcomeStep'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sunSize = height * 0.19;
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <SunriseScene
        sunSize={sunSize}
        style={[
          styles.scene,
          { paddingTop: top + height * 0.09, paddingBottom: sunSize * 1.4 },
        ]}
      >
        <AppText variant="verse" color="artworkAccent">
          {getI18n(otherLanguage).t('common.appName')}
        </AppText>
        <AppText role="heading" variant="hero" color="onArtwork">
          {t('common.appName')}
        </AppText>
        <AppText variant="bodyLarge" color="onArtworkSecondary" align="center">
          {t('onboarding.tagline')}
        </AppText>
      </SunriseScene>
      <View
        style={[
          styles.ground,
          { paddingTop: height * 0.05, paddingBottom: bottom + 20 },
        ]}
      >
        <AppText variant="bodySmall" color="onArtworkSecondary" align="center">
          {LANGUAGES.map(option =>
            getI18n(option).t('onboarding.chooseLanguage'),
          ).join(' · ')}
        </AppText>
        <Grid role="radiogroup" columnCount={2} gap={12}>
          {LANGUAGES.map(option => (
            <LanguageOption
              key={option}
              language={option}
              isSelected={option === language}
              onSelect={() => dispatch(settingsChanged({ language: option }))}
            />
          ))}
        </Grid>
        <Button
          label={t('onboarding.begin')}
          variant="artwork"
          style={styles.beginButton}
          onPress={() => {
            dispatch(settingsChanged({ language }));
            navigation.navigate('LocationStep');
          }}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: SKY_PALETTES.sunrise.ground },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 24 },
  ground: { gap: 14, paddingHorizontal: 24 },
  beginButton: { marginTop: 8 },
});
