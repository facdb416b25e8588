package main

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
)

// maxNoteSentenceCount covers the meaning and story of a festival, and leaves out its rituals.
const maxNoteSentenceCount = 6

var (
	sentencePattern = regexp.MustCompile(`(?s).+?(?:[.!?।][”’]?(?:\s+|$)|$)`)
	// speakerPattern matches the "Arjuna said: " with which some verses begin.
	speakerPattern  = regexp.MustCompile(`^[^:.।]+ (?:said|ने कहा): `)
	greetingPattern = regexp.MustCompile(`(?i)^(?:hi|hello|hey|namaste|namaskar|pranam|नमस्ते|नमस्कार|प्रणाम)[\s\pP]*$`)
	thanksPattern   = regexp.MustCompile(`(?i)^(?:thanks|thank you|dhanyavaa?d|shukriya|धन्यवाद|शुक्रिया)[\s\pP]*$`)
)

func composeReply(request assistant.Request) string {
	if request.IsChat {
		return composeChatReply(request)
	}
	var paragraphs []string
	for _, passage := range request.Passages {
		if passage.VerseRef != "" {
			paragraphs = append(paragraphs, quoteVerse(passage, request.Language))
		} else {
			paragraphs = append(paragraphs, passage.Text)
		}
	}
	return strings.Join(paragraphs, "\n\n")
}

func composeChatReply(request assistant.Request) string {
	selectText := request.Language.SelectText
	question := request.Messages[len(request.Messages)-1].Text
	invitation := selectText(
		"You could ask me about a god, a festival or a verse of the Gita.",
		"आप मुझसे किसी देवता, त्योहार या गीता के श्लोक के बारे में पूछ सकते हैं।")
	switch {
	case greetingPattern.MatchString(question):
		return selectText("Namaste! ", "नमस्ते! ") + invitation
	case thanksPattern.MatchString(question):
		return selectText("You’re welcome. Ask me again whenever you like.", "आपका स्वागत है। जब चाहें, फिर पूछिए।")
	case len(request.Passages) == 0:
		return selectText("I don’t know about that yet. ", "इसके बारे में मुझे अभी जानकारी नहीं है। ") + invitation
	}

	passage := selectMainPassage(request.Passages, question)
	switch {
	case passage.VerseRef == "":
		return summarizeNote(passage, request.ChildMode)
	case request.ChildMode:
		// A verse's lesson is written for adults.
		return quoteVerse(passage, request.Language) + "\n\n" + selectText(
			"Those are big words! Ask a grown-up to read them with you, and tell them how you feel.",
			"यह थोड़ी बड़ी बात है! इसे घर के किसी बड़े के साथ पढ़िए और उन्हें अपने मन की बात बताइए।")
	default:
		return explainVerses(request.Passages, request.Language)
	}
}

// selectMainPassage prefers a note that question names to the best-ranked passage.
func selectMainPassage(passages []assistant.Passage, question string) assistant.Passage {
	namedIndex := slices.IndexFunc(passages, func(passage assistant.Passage) bool {
		return passage.VerseRef == "" && strings.Contains(strings.ToLower(question), strings.ToLower(passage.Title))
	})
	return passages[max(0, namedIndex)]
}

func summarizeNote(note assistant.Passage, childMode bool) string {
	summary := strings.TrimSpace(strings.Join(sentencePattern.FindAllString(note.Text, maxNoteSentenceCount), ""))
	if note.Source == "" || childMode {
		return summary
	}
	return summary + " (" + note.Source + ")"
}

// explainVerses quotes the first of passages, which is a verse, with its lesson, and then the second if it is a verse too.
func explainVerses(passages []assistant.Passage, language content.Language) string {
	paragraphs := []string{quoteVerse(passages[0], language), passages[0].Lesson}
	if len(passages) > 1 && passages[1].VerseRef != "" {
		paragraphs = append(paragraphs, language.SelectText("On the same theme, ", "इसी विषय पर ")+quoteVerse(passages[1], language))
	}
	return strings.Join(paragraphs, "\n\n")
}

func quoteVerse(verse assistant.Passage, language content.Language) string {
	return fmt.Sprintf(language.SelectText("Gita %s says: “%s”", "गीता %s में कहा गया है: “%s”"),
		verse.VerseRef, speakerPattern.ReplaceAllString(verse.Text, ""))
}
