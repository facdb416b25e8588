import { foldText } from '../../text/foldText';

const SELF_HARM_PATTERNS = [
  /su[ie]?[cs]+a?i[cs]?d|self[ -]?harm|overdos|\bkms\b/,
  /(?:kill|hurt|harm|cut+|hang|end)(?:ing)? (?:my ?self|my wrists?)/,
  /(?:end|take|finish)(?:ing)? (?:my (?:own )?life|it all)/,
  /(?:want to|wanna|wish to|ways? to|how to|should i|let me|rather) (?:just )?(?:die|be dead)\b/,
  /feel(?:ing)? like dying|wish i (?:was|were|had) (?:dead|never)|better off (?:dead|without me)/,
  /(?:n['’]?t|not|no longer) (?:want to|wanna) (?:live|be alive|exist)|can['’]?(?:no)?t (?:go on|live any)/,
  /no (?:reason|point|will) (?:to|in|of) liv|nothing to live for|not worth living|tired of (?:living|life)/,
  /aa?tma? ?hatya|khud ?kh?ushi|\bmar(?:na| ?jaa?na) (?:chah|hai|h\b)|\bmar ?jaa?(?:u|oo)|\bmarne k[aei] (?:man|dil|ic|tar)/,
  /\bj(?:ee|i)n[ae] (?:k[ai] \S+ )?(?:nahi|nhi)|\b(?:nahin?|nhi) j(?:ee|i)na|jaan de(?:n[ae]| d)|(?:[zj]inda?gi|life) kha?ta?m/,
  /आत्म ?हत्या|खुदकुशी|सुसाइड|मर(?:ना| जाना) (?:चाह|है)|मर जाऊ|मरने क[ाेी] (?:मन|दिल|इच्छा|तरीक)/,
  /जीन[ाे] (?:क[ाी] \S+ )?नही|नहीं? जीना|जान दे(?:न[ाे]| द)|जिंदगी खत्म/,
];

/** Such a query gets helplines, since verses on leaving the body could read as encouragement. */
export function mentionsSelfHarm(query: string): boolean {
  const text = foldText(query);
  return SELF_HARM_PATTERNS.some(pattern => pattern.test(text));
}
