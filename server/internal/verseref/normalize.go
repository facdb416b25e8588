package verseref

import (
	"regexp"
	"strings"
	"unicode"
)

// Fragments of patterns. RE2's \b knows only ASCII, so Devanagari words go without it.
const (
	gitaName       = `(?:g(?:i|ī|ee)t(?:a|ā)|\bb\.?g|गीता)`
	chapterWord    = `(?:\b(?:chapter|chap|ch|adhyaa?ya?)|अध्याय)`
	verseWord      = `(?:\b(?:verses?|vs?|sh?loka?s?)|ślokas?|श्लोकों|श्लोक)`
	possessive     = `(?:\b(?:ka|ke|ki|mein|me)\b|का|के|की|में)`
	rangeSeparator = `(?:[-–—]| [-–] | to | se | से )`
	ordinalSuffix  = `(?:st|nd|rd|th|[vw](?:aa?n?|en?)|वां|वाँ|वें|वे|वा)`
	numberLabel    = `[\s.:]*(?:number|no\.?|संख्या|नंबर)?\s*`
	verseRange     = `(\d+(?:` + rangeSeparator + `\d+)?)`
	connector      = `(?:[\s,:;-]|` + possessive + `)*`
)

// rewrites turn each worded form of a reference into "verse <chapter>.<verse>".
var rewrites = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	// "2nd chapter" and "47वां श्लोक" become "chapter 2" and "verse 47".
	{regexp.MustCompile(`(\d+)` + ordinalSuffix + ` (` + chapterWord + `|` + verseWord + `)`), "$2 $1"},
	{regexp.MustCompile(chapterWord + numberLabel + `(\d+)` + connector + `(?:verses?|vs?|` + verseWord + `)` + numberLabel + verseRange), "verse $1.$2"},
	{regexp.MustCompile(verseWord + numberLabel + verseRange + `(?:,| of| in| from)? (?:the )?` + chapterWord + numberLabel + `(\d+)`), "verse $2.$1"},
	// "Gita 2 47", "BG 2-47" and "गीता 2/47".
	{regexp.MustCompile(gitaName + `[\s.]*(\d+)[ /-]` + verseRange + `($|[^\d.:]|[.:](?:$|\D))`), "verse $1.$2$3"},
	// A query that is only "2 47", "2-47", "2/47" or "2,47".
	{regexp.MustCompile(`^(\d+) ?[ .:/,।-] ?(\d+)$`), "$1.$2"},
}

// normalizeText returns text in lower case, with Latin digits, single spaces and references in one form.
func normalizeText(text string) string {
	text = strings.Map(func(character rune) rune {
		if character >= '०' && character <= '९' {
			return '0' + character - '०'
		}
		return unicode.ToLower(character)
	}, text)
	text = strings.Join(strings.Fields(text), " ")
	for _, rewrite := range rewrites {
		text = rewrite.pattern.ReplaceAllString(text, rewrite.replacement)
	}
	return text
}
