package retrieval

import (
	"slices"

	"udaya/server/internal/assistant"
	"udaya/server/internal/verseref"
)

const (
	// maxEarlierQuestionCount bounds the work for a conversation of follow-ups.
	maxEarlierQuestionCount = 5
	// maxFollowUpKeywordCount is the length up to which a message with a pronoun refers to an earlier subject.
	maxFollowUpKeywordCount = 2
)

// rankConversation ranks the last message. A follow-up is joined with the earlier questions, back to the
// one that names the subject.
func (index *Index) rankConversation(messages []assistant.Message, audience Audience) ranking {
	lastIndex := len(messages) - 1
	last := index.rankQuery(index.parseQuery(messages[lastIndex].Text), audience)
	if lastIndex == 0 || !index.isFollowUp(last) {
		return last
	}

	joined := last.query
	questionCount := 0
	for _, message := range slices.Backward(messages[:lastIndex]) {
		if message.Role != assistant.RoleUser {
			continue
		}
		earlier := index.parseQuery(message.Text)
		joined = index.joinQueries(earlier, joined)
		questionCount++
		if questionCount == maxEarlierQuestionCount || !index.isFollowUp(index.rankQuery(earlier, audience)) {
			break
		}
	}
	// A message with no keyword, such as "explain that verse", is about the reply before it.
	if previous := messages[lastIndex-1]; previous.Role == assistant.RoleAssistant && len(last.query.keywords) == 0 {
		joined.citedVerseRefs = verseref.FindCitations(previous.Text)
	}
	return index.rankQuery(joined, audience)
}

// isFollowUp reports whether a message has no subject of its own, or is short and has a pronoun.
func (index *Index) isFollowUp(ranked ranking) bool {
	q := ranked.query
	if len(q.verseRefs) > 0 {
		return false
	}
	hasPronoun := slices.ContainsFunc(q.tokens, func(t token) bool { return index.pronounTerms.containsAny(t.terms) })
	return max(getBestScore(ranked.verses), getBestScore(ranked.notes)) < clearScore ||
		(hasPronoun && len(q.keywords) <= maxFollowUpKeywordCount)
}

func (index *Index) joinQueries(earlier, later query) query {
	tokens := slices.Concat(earlier.tokens, later.tokens)
	return query{
		words:     slices.Concat(earlier.words, later.words),
		tokens:    tokens,
		keywords:  selectKeywords(tokens, index.negationTerms),
		verseRefs: earlier.verseRefs,
	}
}
