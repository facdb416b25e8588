import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkCard } from '../../../libs/components/Art/ArtworkCard';
import { Button } from '../../../libs/components/Button/Button';
import { useTheme } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';

export function NewConversationCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  return (
    <ArtworkCard artwork={{ gradient: 'saraswati', motif: 'motif-book' }}>
      <AppText role="heading" variant="headline" color="onArtwork">
        {t('ask.hero.title')}
      </AppText>
      <AppText variant="bodySmall" color="onArtworkSecondary">
        {t('ask.hero.message')}
      </AppText>
      <Button
        label={t('ask.newConversation')}
        icon={isLargeText ? undefined : 'plus'}
        variant="artwork"
        isSmall
        style={styles.button}
        onPress={() => navigation.navigate('Conversation', {})}
      />
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', marginTop: 16 },
});
