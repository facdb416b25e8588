package retrieval

import (
	"regexp"
	"slices"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"

	"udaya/server/internal/spelling"
)

// A term is a stem with the prefix of its language and script, so that English "man" differs from Hindi "man".
const (
	englishPrefix    = "en:"
	devanagariPrefix = "hi:"
	romanizedPrefix  = "ro:"
	// stopWordSuffix keeps a stop word apart from an equal stem, such as "even" from that of "evenness".
	stopWordSuffix = "."
)

// minCorrectedWordLength keeps typo correction from short words, where one edit gives another word.
const minCorrectedWordLength = 6

var (
	devanagariSuffixPattern = regexp.MustCompile(`^(..+?)(?:ियों|ियां|ाओं|ाएं|ों|ें|ूं|[तन][ाेी]|[ाेीिो])$`)
	romanizedSuffixPattern  = regexp.MustCompile(`^(.+?nt|..+?)(?:iyo|iyn|[tn]?[aei]|o|u)$`)
)

// token is one word of a text.
type token struct {
	// terms holds each reading of the word. A Latin word can be English, romanised Hindi or both.
	terms      []string
	isStopWord bool
}

// analyzer turns text into terms.
type analyzer struct {
	englishStopWords, hindiStopKeys, devanagariStopWords stringSet
	unstemmedKeys, weakTerms                             stringSet
	// knownTerms holds the terms of all indexed text.
	knownTerms stringSet
	// phraseWords holds the one-word topic synonyms and note names, which are the targets of typo correction.
	phraseWords []string
}

func newAnalyzer(words vocabulary) *analyzer {
	a := &analyzer{
		englishStopWords:    newStringSet(spelling.SplitWords(words.StopWords)),
		devanagariStopWords: newStringSet(spelling.SplitWords(words.StopWordsHi)),
		hindiStopKeys:       foldWords(words.StopWordsRomanised),
		unstemmedKeys:       foldWords(words.UnstemmedWordsHi),
		knownTerms:          stringSet{},
	}
	a.weakTerms = a.collectTerms(words.WeakWords)
	return a
}

func foldWords(text string) stringSet {
	keys := stringSet{}
	for _, word := range spelling.SplitWords(text) {
		keys[spelling.FoldHindi(word)] = true
	}
	return keys
}

func (a *analyzer) analyzeEnglishWord(word string) token {
	if a.englishStopWords[word] {
		return token{terms: []string{englishPrefix + word + stopWordSuffix}, isStopWord: true}
	}
	environment := snowballstem.NewEnv(word)
	english.Stem(environment)
	return token{terms: []string{englishPrefix + environment.Current()}}
}

// analyzeHindiWord gives a Devanagari word two terms: the exact one first, then the romanised one.
func (a *analyzer) analyzeHindiWord(word string) token {
	key := spelling.FoldHindi(word)
	isDevanagari := spelling.IsDevanagari(word)
	isStopWord := a.devanagariStopWords[word] || (!isDevanagari && a.hindiStopKeys[key])
	switch {
	case isStopWord:
		word, key = word+stopWordSuffix, key+stopWordSuffix
	case !a.unstemmedKeys[key]:
		word, key = devanagariSuffixPattern.ReplaceAllString(word, "$1"), romanizedSuffixPattern.ReplaceAllString(key, "$1")
	}
	if isDevanagari {
		return token{terms: []string{devanagariPrefix + word, romanizedPrefix + key}, isStopWord: isStopWord}
	}
	return token{terms: []string{romanizedPrefix + key}, isStopWord: isStopWord}
}

// analyzeContent returns the tokens of text that is being indexed, and records their terms as known.
// Latin words are read as Hindi if isRomanized, and otherwise as English.
func (a *analyzer) analyzeContent(text string, isRomanized bool) []token {
	var tokens []token
	for _, word := range spelling.SplitWords(text) {
		switch {
		case word == spelling.SentenceEnd:
		case isRomanized || spelling.IsDevanagari(word):
			tokens = append(tokens, a.analyzeHindiWord(word))
		default:
			tokens = append(tokens, a.analyzeEnglishWord(word))
		}
	}
	for _, token := range tokens {
		for _, term := range token.terms {
			a.knownTerms[term] = true
		}
	}
	return tokens
}

// collectTerms returns the terms of a list of English and Devanagari words.
func (a *analyzer) collectTerms(text string) stringSet {
	var terms []string
	for _, token := range a.analyzeContent(text, false) {
		terms = append(terms, token.terms...)
	}
	return newStringSet(terms)
}

// analyzeQuery returns the tokens of a user's words, which can mix languages and scripts.
func (a *analyzer) analyzeQuery(words []string) []token {
	isHindi := a.isHindi(words)
	tokens := make([]token, 0, len(words))
	for _, word := range words {
		if word != spelling.SentenceEnd {
			tokens = append(tokens, a.analyzeQueryWord(word, isHindi))
		}
	}
	return tokens
}

func (a *analyzer) analyzeQueryWord(word string, isHindi bool) token {
	hindiToken := a.analyzeHindiWord(word)
	isKnownInHindi := a.knownTerms[hindiToken.terms[0]]
	if spelling.IsDevanagari(word) {
		if isKnownInHindi {
			hindiToken.terms = hindiToken.terms[:1]
		}
		return hindiToken
	}

	englishToken := a.analyzeEnglishWord(word)
	isKnownInEnglish := englishToken.isStopWord || a.knownTerms[englishToken.terms[0]]
	switch {
	case !isHindi && isKnownInEnglish:
		return englishToken
	case isHindi && isKnownInHindi && len(word) <= 3:
		return hindiToken
	case !isKnownInEnglish && !isKnownInHindi:
		corrected := a.correctTypo(word)
		return token{terms: slices.Concat(a.analyzeEnglishWord(corrected).terms, a.analyzeHindiWord(corrected).terms)}
	case !isHindi && len(word) <= 4:
		return englishToken
	}
	return token{
		terms:      slices.Concat(englishToken.terms, hindiToken.terms),
		isStopWord: englishToken.isStopWord || (hindiToken.isStopWord && !isKnownInEnglish),
	}
}

// isHindi reports whether words has more Hindi than English stop words.
func (a *analyzer) isHindi(words []string) bool {
	balance := 0
	for _, word := range words {
		switch {
		case word == spelling.SentenceEnd:
		case a.englishStopWords[word]:
			if !a.hindiStopKeys[spelling.FoldHindi(word)] {
				balance--
			}
		case spelling.IsDevanagari(word) || a.hindiStopKeys[spelling.FoldHindi(word)]:
			balance++
		}
	}
	return balance > 0
}

// correctTypo returns a phrase word with the same initial that is one edit from word, or else word.
func (a *analyzer) correctTypo(word string) string {
	for _, candidate := range a.phraseWords {
		if len(candidate) >= minCorrectedWordLength && candidate[0] == word[0] && spelling.DiffersByOneEdit(word, candidate) {
			return candidate
		}
	}
	return word
}
