package spelling

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// SentenceEnd is the word that SplitWords puts after each sentence.
const SentenceEnd = "."

// variantReplacer takes lower-case NFD text. It turns IAST letters into their popular spelling and merges
// Devanagari variants: nukta, chandrabindu, and a nasal consonant written in place of anusvara.
var variantReplacer = strings.NewReplacer(
	"r\u0323\u0304", "ri", "r\u0323", "ri", "s\u0323", "sh", "s\u0301", "sh", "ॐ", "ओम",
	"\u093c", "", "ँ", "ं", "ॉ", "ा", "ऑ", "आ", "ऽ", "", "ःख", "ख",
	"ङ्", "ं", "ञ्च", "ंच", "ञ्ज", "ंज", "ण्ड", "ंड", "ण्ठ", "ंठ", "न्त", "ंत", "न्द", "ंद", "न्ध", "ंध", "न्थ", "ंथ",
	"म्ब", "ंब", "म्भ", "ंभ", "म्प", "ंप",
)

// SplitWords returns the words of text in lower case, without apostrophes or Latin diacritics.
// SentenceEnd follows each sentence, the last one included.
func SplitWords(text string) []string {
	var words []string
	var word strings.Builder
	for _, character := range variantReplacer.Replace(norm.NFKD.String(strings.ToLower(text))) + SentenceEnd {
		if isIgnored(character) {
			continue
		}
		if unicode.In(character, unicode.L, unicode.M, unicode.Nd) {
			word.WriteRune(character)
			continue
		}
		if word.Len() > 0 {
			words = append(words, word.String())
			word.Reset()
		}
		if strings.ContainsRune(".?!।॥", character) && len(words) > 0 && words[len(words)-1] != SentenceEnd {
			words = append(words, SentenceEnd)
		}
	}
	return words
}

// isIgnored reports whether character is an apostrophe, an invisible character or a Latin diacritic.
func isIgnored(character rune) bool {
	return strings.ContainsRune("'’‘`", character) || unicode.In(character, unicode.Cf, unicode.Inherited)
}

// IsDevanagari reports whether word begins with a Devanagari character.
func IsDevanagari(word string) bool {
	for _, character := range word {
		return unicode.Is(unicode.Devanagari, character)
	}
	return false
}

// CollapseRepeats reduces each run of one character to that character.
func CollapseRepeats(word string) string {
	var previous rune
	return strings.Map(func(character rune) rune {
		if character == previous {
			return -1
		}
		previous = character
		return character
	}, word)
}

// DiffersByOneEdit reports whether one insertion, deletion, substitution or transposition of adjacent
// bytes turns first into second.
func DiffersByOneEdit(first, second string) bool {
	if len(first) > len(second) {
		first, second = second, first
	}
	if first == second || len(second)-len(first) > 1 {
		return false
	}
	index := 0
	for index < len(first) && first[index] == second[index] {
		index++
	}
	if len(first) < len(second) {
		return first[index:] == second[index+1:]
	}
	return first[index+1:] == second[index+1:] ||
		(first[index] == second[index+1] && first[index+1] == second[index] && first[index+2:] == second[index+2:])
}
