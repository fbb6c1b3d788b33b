package web

import (
	"embed"
	"fmt"
	"html/template"
	"slices"
	"sync"

	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
)

//go:embed templates
var templateFiles embed.FS

type templateKey struct{ pageName, locale string }

var templateCache sync.Map

// getTemplate returns a page with the layout and partials, and with its functions bound to locale.
func getTemplate(pageName, locale string) *template.Template {
	key := templateKey{pageName, locale}
	cached, _ := templateCache.Load(key)
	if parsed, isCached := cached.(*template.Template); isCached {
		return parsed
	}
	parsed := template.Must(template.New("layout.html").Funcs(buildTemplateFuncs(i18n.NewLocalizer(locale))).
		ParseFS(templateFiles, "templates/*.html", "templates/pages/"+pageName+".html"))
	templateCache.Store(key, parsed)
	return parsed
}

func buildTemplateFuncs(localizer i18n.Localizer) template.FuncMap {
	return template.FuncMap{
		"t":               func(key string, params ...any) string { return localizer.Translate(key, buildMap(params...)) },
		"dict":            buildMap,
		"staticURL":       getStaticURL,
		"languageName":    getLanguageName,
		"languageOptions": listLanguageOptions,
		"coordinates":     formatCoordinates,
		"templateMinutes": organization.GetTemplateMinutes,
	}
}

// buildMap turns alternating names and values into the arguments of a partial or a message.
func buildMap(namesAndValues ...any) map[string]any {
	valuesByName := map[string]any{}
	for pair := range slices.Chunk(namesAndValues, 2) {
		valuesByName[fmt.Sprint(pair[0])] = pair[1]
	}
	return valuesByName
}

// translateOr returns fallback if the catalog has no message with the key.
func translateOr(localizer i18n.Localizer, key, fallback string) string {
	if !localizer.HasMessage(key) {
		return fallback
	}
	return localizer.Translate(key, nil)
}
