import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText/AppText';

interface IntroductionProps {
  title: string;
  message: string;
}

/** The centred question and explanation that open a step or a form. */
export function Introduction({
  title,
  message,
}: IntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingTop: 16, paddingBottom: 8 },
  message: { paddingHorizontal: 32 },
});
