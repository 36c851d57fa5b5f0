package push

import (
	"embed"
	"fmt"
	"slices"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

//go:embed locales/*.json
var localeFiles embed.FS

var bundle = loadBundle()

func loadBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	for _, path := range []string{"locales/en.json", "locales/nb.json"} {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(fmt.Errorf("load embedded %s: %w", path, err))
		}
	}
	return bundle
}

// Text is the body of a notification before translation.
type Text struct {
	// MessageID is a key in the files under locales/.
	MessageID string
	// Title is the title of the tournament or post that the text is about.
	Title string
}

// Translate returns the text in Bokmål for any Norwegian locale, and in English
// for every other.
func (t Text) Translate(locale string) (string, error) {
	textLanguage := "en"
	if base, _ := language.Make(locale).Base(); slices.Contains([]string{"nb", "nn", "no"}, base.String()) {
		textLanguage = "nb"
	}
	return i18n.NewLocalizer(bundle, textLanguage).Localize(&i18n.LocalizeConfig{MessageID: t.MessageID, TemplateData: t})
}
