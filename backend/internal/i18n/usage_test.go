package i18n_test

import (
	"io/fs"
	"maps"
	"os"
	"path"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	// literalPattern matches a quoted key or part of one. For a format string it captures the text before the verb.
	literalPattern          = regexp.MustCompile(`"([\w.]+)(?:"|%)`)
	errorCodePattern        = regexp.MustCompile(`\bNew\((?:apperror\.)?[A-Z]\w+, "(\w+)"\)`)
	notificationKindPattern = regexp.MustCompile(`\bKind: +"(\w+)"`)
	fileNamePattern         = regexp.MustCompile(`\.(csv|xlsx|html|css|js|json|svg)$`)
)

// readSources returns the concatenated Go files and templates of a release.
func readSources(t *testing.T) string {
	t.Helper()
	var sources strings.Builder
	backend := os.DirFS("../..")
	for _, root := range []string{"api", "cmd", "internal"} {
		require.NoError(t, fs.WalkDir(backend, root, func(filePath string, _ fs.DirEntry, err error) error {
			isSource := slices.Contains([]string{".go", ".html"}, path.Ext(filePath)) && !strings.HasSuffix(filePath, "_test.go")
			if err != nil || !isSource {
				return err
			}
			content, err := fs.ReadFile(backend, filePath)
			sources.Write(content)
			return err
		}))
	}
	return sources.String()
}

func findCaptures(pattern *regexp.Regexp, sources string) map[string]bool {
	captures := map[string]bool{}
	for _, match := range pattern.FindAllStringSubmatch(sources, -1) {
		captures[match[1]] = true
	}
	return captures
}

// isKeyUsed reports whether key is a literal, or is built from one that ends in a dot. A prefix of
// one segment, such as "error.", matches too much, so the key's next segment must be a literal too.
func isKeyUsed(key string, literals map[string]bool) bool {
	segments := strings.Split(key, ".")
	for segmentCount := 1; segmentCount < len(segments); segmentCount++ {
		prefix := strings.Join(segments[:segmentCount], ".") + "."
		if literals[prefix] && (segmentCount > 1 || literals[segments[1]]) {
			return true
		}
	}
	return literals[key]
}

func TestCatalog_EachKey_IsUsedInTheSources(t *testing.T) {
	literals := findCaptures(literalPattern, readSources(t))

	unusedKeys := slices.DeleteFunc(slices.Sorted(maps.Keys(loadCatalog(t, "en"))), func(key string) bool { return isKeyUsed(key, literals) })

	assert.Empty(t, unusedKeys)
}

func TestSources_EachReferencedKey_IsInTheCatalog(t *testing.T) {
	sources, catalog := readSources(t), loadCatalog(t, "en")
	namespaces := map[string]bool{}
	for key := range catalog {
		namespace, _, _ := strings.Cut(key, ".")
		namespaces[namespace] = true
	}
	var referencedKeys []string
	for literal := range findCaptures(literalPattern, sources) {
		namespace, _, hasDot := strings.Cut(literal, ".")
		if hasDot && namespaces[namespace] && !strings.HasSuffix(literal, ".") && !fileNamePattern.MatchString(literal) {
			referencedKeys = append(referencedKeys, literal)
		}
	}
	for code := range findCaptures(errorCodePattern, sources) {
		referencedKeys = append(referencedKeys, "error."+code)
	}
	for kind := range findCaptures(notificationKindPattern, sources) {
		referencedKeys = append(referencedKeys, "notification."+kind+".title", "notification."+kind+".body")
	}

	missingKeys := slices.DeleteFunc(referencedKeys, func(key string) bool { return catalog[key] != nil })

	assert.Empty(t, missingKeys)
}
