package web

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

// coordinatePatterns match a latitude and a longitude with decimal points or with decimal commas.
// Both numbers need decimals, so "52,52" is not read as a pair.
var coordinatePatterns = []*regexp.Regexp{
	regexp.MustCompile(`^([-+]?\d+\.\d+)[,;\s]+([-+]?\d+\.\d+)$`),
	regexp.MustCompile(`^([-+]?\d+,\d+)[,;\s]+([-+]?\d+,\d+)$`),
}

var coordinateNormalizer = strings.NewReplacer("−", "-", "°", "", "(", "", ")", "", "\u00a0", " ")

type coordinates struct{ latitude, longitude float64 }

// parseCoordinates reads "52.52, 13.405" as map applications copy it.
func parseCoordinates(text string) (coordinates, error) {
	for _, pattern := range coordinatePatterns {
		if match := pattern.FindStringSubmatch(strings.TrimSpace(coordinateNormalizer.Replace(text))); match != nil {
			return coordinates{latitude: parseDegrees(match[1]), longitude: parseDegrees(match[2])}, nil
		}
	}
	return coordinates{}, fmt.Errorf("coordinates %q must be a decimal latitude and longitude", text)
}

// parseDegrees requires a number that coordinatePatterns matched. An overflow yields infinity, which validation refuses.
func parseDegrees(text string) float64 {
	degrees, _ := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return degrees
}

// formatCoordinates returns the form that parseCoordinates reads. Six decimals resolve about 10 cm.
func formatCoordinates(latitude, longitude float64) string {
	return fmt.Sprintf("%.6f, %.6f", latitude, longitude)
}
