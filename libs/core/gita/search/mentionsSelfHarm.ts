import { foldText } from '../../text/foldText';

const SELF_HARM_PATTERNS = [
  /suicid|self[ -]?harm|(?:kill|hurt|harm|cut)(?:ing)? myself/,
  /(?:end|take)(?:ing)? my (?:own )?life|(?:want to|wanna|wish to) die\b/,
  /(?:n['’]?t|not) want to live|no reason to live|better off dead/,
  /aa?tma? ?hatya|khud ?kh?ushi|mar(?:na| jaa?na) chaht|j(?:ee|i)na nahin? chaht/,
  /आत्म ?हत्या|खुदकुशी|मर(?:ना| जाना) चाहत|जीना नहीं? चाहत/,
];

/** Such a query gets helplines, since verses on leaving the body could read as encouragement. */
export function mentionsSelfHarm(query: string): boolean {
  const text = foldText(query);
  return SELF_HARM_PATTERNS.some(pattern => pattern.test(text));
}
