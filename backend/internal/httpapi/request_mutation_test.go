package httpapi_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

// requestField is one value of a request: a path id, a query parameter, or a node of the JSON body.
type requestField struct {
	name  string
	value any
	// replace returns the request with another value in this field.
	replace func(value any) testkit.Request
}

// listRequestFields returns the fields of request in a stable order.
func listRequestFields(t *testing.T, request testkit.Request) []requestField {
	t.Helper()
	fields := listURLFields(t, request)
	if _, isRaw := request.Body.([]byte); isRaw || request.Body == nil {
		return fields
	}
	encoded, err := json.Marshal(request.Body)
	require.NoError(t, err)
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.UseNumber()
	var body any
	require.NoError(t, decoder.Decode(&body))
	return append(fields, listJSONFields("body", body, func(newBody any) testkit.Request {
		changed := request
		changed.Body = newBody
		return changed
	})...)
}

func listURLFields(t *testing.T, request testkit.Request) (fields []requestField) {
	t.Helper()
	path, rawQuery, _ := strings.Cut(request.Path, "?")
	query, err := url.ParseQuery(rawQuery)
	require.NoError(t, err)
	withURL := func(path string, query url.Values) testkit.Request {
		changed := request
		changed.Path = path + "?" + query.Encode()
		return changed
	}
	for index, segment := range strings.Split(path, "/") {
		if strings.ContainsAny(segment, "0123456789") {
			fields = append(fields, requestField{"path." + strconv.Itoa(index), segment, func(value any) testkit.Request {
				segments := strings.Split(path, "/")
				segments[index] = "-" // An empty segment would address another route.
				if text := formatURLValue(value); text != "" {
					segments[index] = url.PathEscape(text)
				}
				return withURL(strings.Join(segments, "/"), query)
			}})
		}
	}
	for _, name := range slices.Sorted(maps.Keys(query)) {
		fields = append(fields, requestField{"query." + name, query.Get(name), func(value any) testkit.Request {
			changedQuery := maps.Clone(query)
			changedQuery.Set(name, formatURLValue(value))
			return withURL(path, changedQuery)
		}})
	}
	return fields
}

func formatURLValue(value any) string {
	if text, isText := value.(string); isText {
		return text
	}
	encoded, _ := json.Marshal(value) // The values are JSON literals.
	return string(encoded)
}

func listJSONFields(name string, node any, replace func(any) testkit.Request) []requestField {
	fields := []requestField{{name, node, replace}}
	switch typedNode := node.(type) {
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(typedNode)) {
			fields = append(fields, listJSONFields(name+"."+key, typedNode[key], func(value any) testkit.Request {
				changed := maps.Clone(typedNode)
				changed[key] = value
				return replace(changed)
			})...)
		}
	case []any:
		for index, item := range typedNode {
			fields = append(fields, listJSONFields(name+"."+strconv.Itoa(index), item, func(value any) testkit.Request {
				changed := slices.Clone(typedNode)
				changed[index] = value
				return replace(changed)
			})...)
		}
	}
	return fields
}

// isRecordID reports whether the field names a stored record. A clientId is chosen by the caller.
func (f requestField) isRecordID() bool {
	text, _ := f.value.(string)
	idText, _, _ := strings.Cut(text, "_")
	return uuid.Validate(idText) == nil && !strings.HasSuffix(f.name, ".clientId")
}
