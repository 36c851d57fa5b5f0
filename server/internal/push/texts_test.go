package push

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTextIsInTheLanguageOfTheLocale(t *testing.T) {
	const english, bokmal = "Vinterserien is cancelled.", "Vinterserien er avlyst."
	expectedTexts := map[string]string{"en": english, "sv-SE": english, "??": english, "nb_NO": bokmal, "nn-NO": bokmal, "no": bokmal}
	for locale, expected := range expectedTexts {
		t.Run(locale, func(t *testing.T) {
			text, err := Text{MessageID: "tournamentCancelled", Title: "Vinterserien"}.Translate(locale)

			require.NoError(t, err)
			assert.Equal(t, expected, text)
		})
	}
}

func TestTitleIsInsertedVerbatim(t *testing.T) {
	text, err := Text{MessageID: "postPublished", Title: "<b>Q&A</b> {{.Title}}"}.Translate("en")

	require.NoError(t, err)
	assert.Equal(t, "New post: <b>Q&A</b> {{.Title}}", text)
}

func TestBothLanguagesHaveTheSameMessageIDs(t *testing.T) {
	assert.Equal(t, readMessageIDs(t, "locales/en.json"), readMessageIDs(t, "locales/nb.json"))
}

func readMessageIDs(t *testing.T, path string) []string {
	t.Helper()
	content, err := localeFiles.ReadFile(path)
	require.NoError(t, err)
	var messages map[string]string
	require.NoError(t, json.Unmarshal(content, &messages))
	return slices.Sorted(maps.Keys(messages))
}
