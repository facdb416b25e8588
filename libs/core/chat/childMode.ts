import { getLocalizedField } from '../../localization';
import { DEITIES, type Deity } from '../deities/deities';
import { foldText } from '../text/foldText';
import type { Message } from './conversation';

/** Everything but Latin and Devanagari letters; the dandas are U+0964 and U+0965. */
const WORD_SEPARATOR_PATTERN = /[^a-z\u0900-\u0963]+/g;

/** Returns the folded words of `text`, each with a space on both sides. */
function padWords(text: string): string {
  return ` ${foldText(text).replace(WORD_SEPARATOR_PATTERN, ' ').trim()} `;
}

/** Returns the deity that `text` names first, by name or alias and as whole words. */
export function findNamedDeity(text: string): Deity | undefined {
  const words = padWords(text);
  return DEITIES.flatMap(deity =>
    [deity.name, deity.nameHi, ...deity.aliases].map(name => ({
      deity,
      index: words.indexOf(padWords(name)),
    })),
  )
    .filter(({ index }) => index >= 0)
    .sort((a, b) => a.index - b.index)[0]?.deity;
}

/** After a child-mode reply about a deity, returns that deity's bundled questions that are still unasked. */
export function listFollowUpQuestions(messages: Message[]): string[] {
  const [question, reply] = messages.slice(-2);
  if (
    reply?.role !== 'assistant' ||
    !reply.childMode ||
    reply.isCrisisSupport
  ) {
    return [];
  }
  const deity = findNamedDeity(question.text);
  return deity
    ? getLocalizedField(deity, 'childQuestions', reply.language).filter(
        followUp => !messages.some(({ text }) => text === followUp),
      )
    : [];
}
