import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../libs/components/Button/Button';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { findAdjacentVerseRef } from '../../../libs/core/gita/chapters';
import { useAppNavigation } from '../../navigation/routes';

const BUTTON_SIZE = 52;

interface VerseFooterProps {
  verseRef: string;
  onChangeVerse: (verseRef: string) => void;
}

export function VerseFooter({
  verseRef,
  onChangeVerse,
}: VerseFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function renderStepButton(direction: 'previous' | 'next'): ReactElement {
    const isNext = direction === 'next';
    const adjacentRef = findAdjacentVerseRef(verseRef, isNext ? 1 : -1);
    return (
      <IconButton
        icon={isNext ? 'chevron-right' : 'chevron-left'}
        label={t(`gita.verse.${direction}`)}
        size={BUTTON_SIZE}
        isDisabled={!adjacentRef}
        onPress={() => adjacentRef && onChangeVerse(adjacentRef)}
      />
    );
  }

  return (
    <View style={styles.footer}>
      {renderStepButton('previous')}
      <Button
        icon="chat-outline"
        label={t('gita.verse.ask')}
        style={styles.askButton}
        onPress={() =>
          navigation.navigate('Conversation', {
            draft: t('gita.verse.question', { verseRef }),
          })
        }
      />
      {renderStepButton('next')}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  askButton: { flex: 1 },
});
