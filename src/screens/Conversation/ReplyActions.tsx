import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../../libs/api/apiError';
import { chatApi } from '../../../libs/api/chatApi';
import type { ApiSchemas } from '../../../libs/api/types';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import { type Reply, truncateText } from '../../../libs/core/chat/conversation';
import { useShareText } from '../../../libs/core/hooks/useShareText';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { useScreenReadAloud } from '../VerseDetail/useScreenReadAloud';

type ReportReason = ApiSchemas['ReportRequest']['reason'];

const REPORT_REASONS: ReportReason[] = ['wrong', 'offensive'];
const MAX_REPORTED_TEXT_LENGTH = 16_000;

interface ReplyActionsProps {
  reply: Reply;
  plainText: string;
}

export function ReplyActions({
  reply,
  plainText,
}: ReplyActionsProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const shareText = useShareText();
  const { isReading, toggleReading } = useScreenReadAloud(
    plainText,
    reply.language,
  );
  const [isReporting, setIsReporting] = useState(false);

  function copyReply(): void {
    share.copyText(plainText).then(
      () => showToast({ message: t('ask.reply.copied') }),
      () => showToast({ message: t('ask.reply.copyFailed'), isError: true }),
    );
  }

  async function reportReply(reason: ReportReason): Promise<void> {
    const report = {
      messageId: reply.questionId,
      reason,
      replyText: truncateText(reply.text, MAX_REPORTED_TEXT_LENGTH),
    };
    const { error } = await dispatch(
      chatApi.endpoints.createReport.initiate(report, { track: false }),
    );
    showToast(
      error
        ? {
            message: getErrorText(t, error),
            isError: true,
            action: {
              label: t('common.retry'),
              onPress: () => reportReply(reason),
            },
          }
        : { message: t('ask.report.sent') },
    );
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={isReading ? 'stop-circle-outline' : 'volume-high'}
        label={t(`common.readAloud.${isReading ? 'stop' : 'start'}`)}
        variant={isReading ? 'tonal' : 'plain'}
        onPress={toggleReading}
      />
      <IconButton
        icon="content-copy"
        label={t('ask.reply.copy')}
        variant="plain"
        onPress={copyReply}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        variant="plain"
        onPress={() => shareText(`${plainText}\n\n${t('ask.reply.credit')}`)}
      />
      <IconButton
        icon="flag-outline"
        label={t('ask.report.action')}
        variant="plain"
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <OptionSheet
          title={t('ask.report.action')}
          options={REPORT_REASONS.map(reason => ({
            value: reason,
            label: t(`ask.report.${reason}`),
            description: t(`ask.report.${reason}Hint`),
          }))}
          onSelect={reportReply}
          onClose={() => setIsReporting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: 8,
    marginLeft: 'auto',
    marginRight: -8,
  },
});
