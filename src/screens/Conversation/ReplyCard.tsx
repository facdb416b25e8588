import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../libs/components/Chip/Chip';
import { Note } from '../../../libs/components/Feedback/Note';
import { findNamedDeity } from '../../../libs/core/chat/childMode';
import type { Reply } from '../../../libs/core/chat/conversation';
import {
  getBlockText,
  joinBlocks,
  parseReply,
} from '../../../libs/core/chat/replyBlocks';
import { useAppNavigation } from '../../navigation/routes';
import { HelplinesLink } from '../Helplines/HelplinesLink';
import { DeityPicture } from './DeityPicture';
import { QuotedVerse } from './QuotedVerse';
import { ReplyActions } from './ReplyActions';
import { ReplyFrame } from './ReplyFrame';
import { ReplyParagraph } from './ReplyParagraph';

interface ReplyCardProps {
  reply: Reply;
  questionText: string;
}

export const ReplyCard = memo(function ReplyCard({
  reply,
  questionText,
}: ReplyCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { childMode, citations, isCrisisSupport, language } = reply;
  const blocks = parseReply(reply.text);
  const deity = childMode && !isCrisisSupport && findNamedDeity(questionText);
  // The first cited verse follows the block that names it. Children get the citation chip alone.
  const quotedVerseRef = childMode ? undefined : citations[0];
  const quotingBlock =
    quotedVerseRef &&
    (blocks.find(block => getBlockText(block).includes(quotedVerseRef)) ??
      blocks[0]);

  return (
    <ReplyFrame>
      {deity && <DeityPicture deity={deity} />}
      {blocks.map((block, index) => (
        <Fragment key={index}>
          <ReplyParagraph block={block} isChildMode={childMode} />
          {block === quotingBlock && (
            <QuotedVerse verseRef={citations[0]} language={language} />
          )}
        </Fragment>
      ))}
      {reply.isTruncated && (
        <Note icon="information-outline" text={t('ask.reply.truncated')} />
      )}
      {isCrisisSupport && (
        <HelplinesLink language={language} variant="primary" isSmall={false} />
      )}
      <View style={styles.footer}>
        {citations.map(verseRef => (
          <Chip
            key={verseRef}
            label={t('ask.reply.citation', { verseRef })}
            icon="book-open-page-variant-outline"
            isTonal
            onPress={() => navigation.navigate('VerseDetail', { verseRef })}
          />
        ))}
        <ReplyActions reply={reply} plainText={joinBlocks(blocks)} />
      </View>
    </ReplyFrame>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginBottom: -4,
  },
});
