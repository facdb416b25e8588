import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { parseReply } from '../../../libs/core/chat/replyBlocks';
import { useAppSelector } from '../../../libs/redux/hooks';
import { createThemedStyles, DURATIONS_MS, RADII } from '../../../libs/styles';
import { ReplyFrame } from './ReplyFrame';
import { ReplyParagraph } from './ReplyParagraph';

function PulsingDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const duration = DURATIONS_MS.shimmer / 2;
    opacity.set(withRepeat(withTiming(0.3, { duration }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('ask.reply.writing')}
      style={[styles.dot, pulse]}
    />
  );
}

interface StreamingReplyProps {
  conversationId: string;
  isChildMode: boolean;
}

/** The reply in progress. It alone subscribes to the streamed text, so a delta renders nothing else. */
export function StreamingReply({
  conversationId,
  isChildMode,
}: StreamingReplyProps): ReactElement {
  const blocks = parseReply(
    useAppSelector(state => state.chat.streamingTexts[conversationId] ?? ''),
  );
  return (
    <ReplyFrame>
      {blocks.length === 0 && <PulsingDot />}
      {blocks.map((block, index) => (
        <ReplyParagraph key={index} block={block} isChildMode={isChildMode}>
          {index === blocks.length - 1 && (
            <>
              {' '}
              <PulsingDot />
            </>
          )}
        </ReplyParagraph>
      ))}
    </ReplyFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: 9,
    height: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
