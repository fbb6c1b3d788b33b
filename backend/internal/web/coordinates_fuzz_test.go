package web

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseCoordinates_AcceptedText_SurvivesFormatting(f *testing.F) {
	f.Add("52.52, 13.405")
	f.Add("(−33,86°; 151,2°)")
	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := parseCoordinates(text)
		if err != nil || math.Abs(parsed.latitude) > 90 || math.Abs(parsed.longitude) > 180 {
			return
		}
		reparsed, err := parseCoordinates(formatCoordinates(parsed.latitude, parsed.longitude))
		require.NoError(t, err)
		require.InDeltaSlice(t, []float64{parsed.latitude, parsed.longitude}, []float64{reparsed.latitude, reparsed.longitude}, 1e-6)
	})
}
