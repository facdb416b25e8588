import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import {
  getBlockText,
  type ReplyBlock,
} from '../../../libs/core/chat/replyBlocks';
import { FONTS, getTextStyle, useTheme } from '../../../libs/styles';

const INDENT_WIDTH = 16;

interface ReplyParagraphProps {
  block: ReplyBlock;
  isChildMode: boolean;
}

/** One block of a reply. Its children are placed inline, after the text. */
export function ReplyParagraph({
  block,
  isChildMode,
  children,
}: PropsWithChildren<ReplyParagraphProps>): ReactElement {
  const { textScale } = useTheme();
  const { spans, marker, indentLevel } = block;
  const textStyle = getTextStyle(
    isChildMode ? 'bodyChild' : 'body',
    getBlockText(block),
    textScale,
  );
  const marginLeft = (marker ? indentLevel - 1 : indentLevel) * INDENT_WIDTH;
  return (
    <View accessible testID="paragraph" style={[styles.row, { marginLeft }]}>
      {!!marker && (
        <AppText color="accent" style={[textStyle, styles.marker]}>
          {marker}
        </AppText>
      )}
      <AppText selectable style={[textStyle, styles.text]}>
        {spans.map(({ text, isEmphasised }, index) => (
          <Text key={index} style={isEmphasised && styles.emphasis}>
            {text}
          </Text>
        ))}
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  marker: { minWidth: INDENT_WIDTH, paddingRight: 6 },
  text: { flex: 1 },
  emphasis: { fontFamily: FONTS.semiBold },
});
