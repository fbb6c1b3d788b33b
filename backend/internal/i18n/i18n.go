// Package i18n renders server messages in the supported languages.
// Each feature has one catalog per language: locales/<language>/<feature>.json.
package i18n

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"log/slog"
	"maps"
	"path"
	"strconv"
	"sync"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"tapshift/backend/internal/calendar"
)

// Locales lists the supported language codes. The first is the default.
var Locales = []string{"en", "es", "fr", "de", "it", "pt", "pl", "el"}

//go:embed locales
var catalogFiles embed.FS

var (
	bundle  = mustLoadBundle()
	matcher = newMatcher()
)

type plainTextKey struct{ locale, messageKey string }

// plainTextCache holds messages without parameters, which a page or list renders once per row.
var plainTextCache sync.Map

// Params holds placeholder values. "Count" selects the plural form, and a calendar.Date is
// formatted for the reader's language.
type Params map[string]any

// Message is a catalog key with its parameters, not yet rendered in a language.
type Message struct {
	Key    string
	Params Params
}

// Localizer renders messages in one language.
type Localizer struct {
	Locale    string
	localizer *goi18n.Localizer
}

// NewLocalizer returns the best supported match for a language code or an Accept-Language value.
func NewLocalizer(preference string) Localizer {
	_, index := language.MatchStrings(matcher, preference)
	return Localizer{Locale: Locales[index], localizer: goi18n.NewLocalizer(bundle, Locales[index])}
}

// Translate renders the message with the given key. params may be nil.
func (l Localizer) Translate(key string, params Params) string {
	if len(params) == 0 {
		if text, isCached := plainTextCache.Load(plainTextKey{l.Locale, key}); isCached {
			return text.(string)
		}
	}
	templateData := maps.Clone(params)
	for name, value := range params {
		if date, isDate := value.(calendar.Date); isDate {
			templateData[name] = l.FormatDate(date)
		}
	}
	text, err := l.localizer.Localize(&goi18n.LocalizeConfig{
		MessageID: key, TemplateData: templateData, PluralCount: params["Count"],
	})
	if err != nil && text == "" {
		slog.Error("message is missing from the catalog", "key", key, "locale", l.Locale, "error", err)
		return key
	}
	if len(params) == 0 {
		plainTextCache.Store(plainTextKey{l.Locale, key}, text)
	}
	return text
}

// HasMessage reports whether Translate would find the key. Use it for keys that are built from stored data.
func (l Localizer) HasMessage(key string) bool {
	text, _ := l.localizer.Localize(&goi18n.LocalizeConfig{MessageID: key})
	return text != ""
}

// Render is Translate for a Message.
func (l Localizer) Render(message Message) string { return l.Translate(message.Key, message.Params) }

// FormatDate returns the day, month name and year, for example "15 January 2027".
func (l Localizer) FormatDate(date calendar.Date) string {
	year, month, day := date.Parts()
	monthName := l.Translate("date.month."+strconv.Itoa(int(month)), nil)
	return l.Translate("date.long", Params{"Day": day, "Month": monthName, "Year": year})
}

type preferenceKey struct{}

// WithPreference stores a language code or Accept-Language value in ctx.
func WithPreference(ctx context.Context, preference string) context.Context {
	return context.WithValue(ctx, preferenceKey{}, preference)
}

// FromContext returns the Localizer for the preference in ctx, or for the default language.
func FromContext(ctx context.Context) Localizer {
	preference, _ := ctx.Value(preferenceKey{}).(string)
	return NewLocalizer(preference)
}

func newMatcher() language.Matcher {
	tags := make([]language.Tag, len(Locales))
	for index, locale := range Locales {
		tags[index] = language.MustParse(locale)
	}
	return language.NewMatcher(tags)
}

func mustLoadBundle() *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.English)
	err := fs.WalkDir(catalogFiles, "locales", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := catalogFiles.ReadFile(filePath)
		if err != nil {
			return err
		}
		// go-i18n reads the language from the file name, so pass the directory's name as one.
		if _, err := loaded.ParseMessageFileBytes(content, path.Base(path.Dir(filePath))+".json"); err != nil {
			return fmt.Errorf("parse %s: %w", filePath, err)
		}
		return nil
	})
	if err != nil {
		panic(err)
	}
	return loaded
}
