import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtImage } from '../../../libs/components/Art/Art';
import { Card } from '../../../libs/components/Card/Card';
import { RADII } from '../../../libs/styles';

const AVATAR_SIZE = 24;

/** The card of a reply, headed by the guide's name. */
export function ReplyFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="reply" style={styles.card}>
      <View accessible style={styles.author}>
        <View aria-hidden style={styles.avatar}>
          <ArtImage name="app-icon" width={AVATAR_SIZE} height={AVATAR_SIZE} />
        </View>
        <AppText variant="label">{t('common.appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('ask.reply.role')}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    marginRight: 14,
    borderRadius: RADII.list,
    borderBottomLeftRadius: 6,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  avatar: { borderRadius: RADII.pill, overflow: 'hidden' },
});
