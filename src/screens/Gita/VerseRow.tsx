import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Touchable } from '../../../libs/components/Touchable/Touchable';
import {
  getVerse,
  getVerseFirstLine,
  getVerseMeaning,
} from '../../../libs/core/gita/verses';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectIsVerseRead } from '../../../libs/redux/reducers/gitaSlice';
import { useTracks } from '../Listen/useTracks';
import { useBookmark } from '../VerseDetail/useBookmark';

const MARKS = [
  { name: 'read', icon: 'check', color: 'success' },
  { name: 'clip', icon: 'headphones', color: 'textSecondary' },
  { name: 'bookmarked', icon: 'bookmark', color: 'accent' },
] as const;

interface VerseRowProps {
  verseRef: string;
  hasDeleteButton: boolean;
  onPress: () => void;
}

export function VerseRow({
  verseRef,
  hasDeleteButton,
  onPress,
}: VerseRowProps): ReactElement {
  const { t } = useTranslation();
  const { isBookmarked, toggleBookmark } = useBookmark(verseRef);
  const verse = getVerse(verseRef);
  const meaning = getVerseMeaning(verse, useLanguage());
  const hasMark = {
    read: useAppSelector(state => selectIsVerseRead(state, verseRef)),
    clip: useTracks().some(track => track.verseRef === verseRef),
    bookmarked: isBookmarked && !hasDeleteButton,
  };
  const marks = MARKS.filter(({ name }) => hasMark[name]);
  const label = [
    t('gita.verseTitle', { verseRef }),
    ...marks.map(({ name }) => t(`gita.marks.${name}`)),
    meaning,
  ].join(', ');
  return (
    <View style={styles.row}>
      <Touchable aria-label={label} style={styles.content} onPress={onPress}>
        <View style={styles.heading}>
          <AppText variant="label" color="accent" style={styles.reference}>
            {verseRef}
          </AppText>
          {marks.map(({ name, icon, color }) => (
            <Icon key={name} name={icon} size={18} color={color} />
          ))}
        </View>
        <AppText variant="verseSmall" numberOfLines={1}>
          {getVerseFirstLine(verse)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {meaning}
        </AppText>
      </Touchable>
      {hasDeleteButton && (
        <View style={styles.deleteButton}>
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('gita.bookmarks.delete', { verseRef })}
            onPress={toggleBookmark}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reference: { flex: 1 },
  deleteButton: { marginLeft: -12, marginRight: 8 },
});
