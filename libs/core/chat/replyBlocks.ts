import { lexer, type Token, type Tokens } from 'marked';

export interface TextSpan {
  text: string;
  isEmphasised: boolean;
}

/** A paragraph, heading, list item or table row. It holds only text: no image, link or HTML. */
export interface ReplyBlock {
  spans: TextSpan[];
  /** The bullet or number of a list item. */
  marker?: string;
  indentLevel: number;
}

const HTML_TAG_PATTERN = /<[^>]*>/g;

function getSpans(tokens: Token[], isEmphasised = false): TextSpan[] {
  return tokens.flatMap(token => {
    switch (token.type) {
      case 'image':
      case 'html':
        return [];
      case 'br':
        return { text: '\n', isEmphasised };
      case 'strong':
      case 'em':
        return getSpans(token.tokens ?? [], true);
      default:
        if ('tokens' in token && token.tokens) {
          return getSpans(token.tokens, isEmphasised);
        }
        // A `**` without its pair belongs to bold text that is still streaming.
        return 'text' in token
          ? { text: token.text.replaceAll('**', ''), isEmphasised }
          : [];
    }
  });
}

function getListBlocks(list: Tokens.List, indentLevel: number): ReplyBlock[] {
  return list.items.flatMap((item, itemIndex) => {
    const marker = list.ordered ? `${Number(list.start) + itemIndex}.` : '•';
    return getBlocks(item.tokens, indentLevel + 1).map((block, blockIndex) =>
      blockIndex === 0 ? { ...block, marker } : block,
    );
  });
}

function getTableBlocks(
  { header, rows }: Tokens.Table,
  indentLevel: number,
): ReplyBlock[] {
  const separator = { text: ' · ', isEmphasised: false };
  return [header, ...rows].map(cells => ({
    spans: cells
      .flatMap(cell => [separator, ...getSpans(cell.tokens, cell.header)])
      .slice(1),
    indentLevel,
  }));
}

function getBlocks(tokens: Token[], indentLevel: number): ReplyBlock[] {
  return tokens
    .flatMap(token => {
      switch (token.type) {
        case 'list':
          return getListBlocks(token as Tokens.List, indentLevel);
        case 'table':
          return getTableBlocks(token as Tokens.Table, indentLevel);
        case 'blockquote':
          return getBlocks(token.tokens ?? [], indentLevel + 1);
        case 'html': {
          const text = token.raw.replace(HTML_TAG_PATTERN, '').trim();
          return { spans: [{ text, isEmphasised: false }], indentLevel };
        }
        default:
          return {
            spans: getSpans([token], token.type === 'heading'),
            indentLevel,
          };
      }
    })
    .filter(block => getBlockText(block).trim() !== '');
}

export function getBlockText({ spans }: ReplyBlock): string {
  return spans.map(({ text }) => text).join('');
}

export function parseReply(markdown: string): ReplyBlock[] {
  return getBlocks(lexer(markdown), 0);
}

/** Returns the text of `blocks` without markup, for copying, sharing and reading aloud. */
export function joinBlocks(blocks: ReplyBlock[]): string {
  return blocks
    .map(block =>
      block.marker
        ? `${block.marker} ${getBlockText(block)}`
        : getBlockText(block),
    )
    .join('\n\n');
}

export function getPlainText(markdown: string): string {
  return joinBlocks(parseReply(markdown));
}
