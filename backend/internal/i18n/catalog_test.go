package i18n_test

import (
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/i18n"
)

var placeholderPattern = regexp.MustCompile(`\{\{[^}]*?\.(\w+)[^}]*\}\}`)

// catalogEntry maps plural forms to texts. A message without plurals has only the form "other".
type catalogEntry map[string]string

func (e *catalogEntry) UnmarshalJSON(data []byte) error {
	var text string
	if json.Unmarshal(data, &text) == nil {
		*e = catalogEntry{"other": text}
		return nil
	}
	return json.Unmarshal(data, (*map[string]string)(e))
}

func (e catalogEntry) isPlural() bool { return len(e) > 1 }

// loadCatalog merges a language's files and fails the test if two of them define the same key.
func loadCatalog(t *testing.T, locale string) map[string]catalogEntry {
	t.Helper()
	filePaths, err := filepath.Glob(filepath.Join("locales", locale, "*.json"))
	require.NoError(t, err)
	catalog := map[string]catalogEntry{}
	for _, filePath := range filePaths {
		content, err := os.ReadFile(filePath)
		require.NoError(t, err)
		var entries map[string]catalogEntry
		require.NoError(t, json.Unmarshal(content, &entries), filePath)
		for key, entry := range entries {
			assert.Nil(t, catalog[key], "%s redefines %s", filePath, key)
			catalog[key] = entry
		}
	}
	return catalog
}

func runForEachLocale(t *testing.T, check func(t *testing.T, locale string, catalog, english map[string]catalogEntry)) {
	english := loadCatalog(t, "en")
	for _, locale := range i18n.Locales {
		t.Run(locale, func(t *testing.T) { check(t, locale, loadCatalog(t, locale), english) })
	}
}

func listKeysMissingFrom(target, source map[string]catalogEntry) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(source)), func(key string) bool { return target[key] != nil })
}

// listPlaceholders returns the sorted names in text. It omits Count for the form "one", which may spell the number out.
func listPlaceholders(text, form string) []string {
	names := map[string]bool{}
	for _, match := range placeholderPattern.FindAllStringSubmatch(text, -1) {
		names[match[1]] = true
	}
	if form == "one" {
		delete(names, "Count")
	}
	return slices.Sorted(maps.Keys(names))
}

func listRequiredPluralForms(locale string) []string {
	if locale == "pl" {
		return []string{"one", "few", "many", "other"}
	}
	return []string{"one", "other"}
}

func TestCatalog_EachLanguage_HasExactlyTheEnglishKeys(t *testing.T) {
	runForEachLocale(t, func(t *testing.T, _ string, catalog, english map[string]catalogEntry) {
		assert.Empty(t, listKeysMissingFrom(catalog, english), "missing keys")
		assert.Empty(t, listKeysMissingFrom(english, catalog), "keys that English lacks")
	})
}

func TestCatalog_EachText_IsNotBlank(t *testing.T) {
	runForEachLocale(t, func(t *testing.T, _ string, catalog, _ map[string]catalogEntry) {
		for key, entry := range catalog {
			for form, text := range entry {
				assert.NotEmpty(t, strings.TrimSpace(text), "%s (%s)", key, form)
			}
		}
	})
}

func TestCatalog_EachText_HasTheEnglishPlaceholders(t *testing.T) {
	runForEachLocale(t, func(t *testing.T, _ string, catalog, english map[string]catalogEntry) {
		for key, entry := range catalog {
			for form, text := range entry {
				englishText, hasForm := english[key][form]
				if !hasForm {
					englishText = english[key]["other"]
				}
				assert.Equal(t, listPlaceholders(englishText, form), listPlaceholders(text, form), "%s (%s)", key, form)
			}
		}
	})
}

func TestCatalog_EachPlural_HasTheLanguagesForms(t *testing.T) {
	runForEachLocale(t, func(t *testing.T, locale string, catalog, english map[string]catalogEntry) {
		for key, entry := range catalog {
			if entry.isPlural() || english[key].isPlural() {
				assert.Subset(t, slices.Collect(maps.Keys(entry)), listRequiredPluralForms(locale), key)
			}
		}
	})
}
