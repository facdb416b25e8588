import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';

interface TextSectionsProps {
  sections: Record<string, { heading: string; text: string }>;
}

export function TextSections({ sections }: TextSectionsProps): ReactElement {
  return (
    <Card style={styles.card}>
      {Object.entries(sections).map(([key, { heading, text }]) => (
        <View key={key} style={styles.section}>
          <AppText role="heading" variant="title">
            {heading}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 20 },
  section: { gap: 4 },
});
