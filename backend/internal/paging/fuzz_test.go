package paging_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/paging"
)

func FuzzParseCursor_AnyText_ReturnsCursorOrMalformed(f *testing.F) {
	f.Add("2026-10-14T10:00:00.5Z_7f1c0a52-5a0b-4a53-9d57-0c1b1f6f2a11")
	f.Fuzz(func(t *testing.T, text string) {
		if _, err := paging.ParseCursor(&text); err != nil {
			require.Equal(t, apperror.Malformed, apperror.Classify(err).Kind)
		}
	})
}
