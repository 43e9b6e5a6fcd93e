package parse

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

var (
	wktPointPattern   = regexp.MustCompile(`(?i)^(?:SRID=\d+;\s*)?POINT\s*Z?M?\s*\(\s*([-+.\de]+)\s+([-+.\de]+)(?:\s+[-+.\de]+){0,2}\s*\)$`)
	latLngPairPattern = regexp.MustCompile(`^\(?(-?\d{1,2}\.\d+), ?(-?\d{1,3}\.\d+)\)?$`)
)

// Point reads a WKT POINT, or a pair like "51.5517, -0.1652", whose longitude is x.
func Point(text string) (x, y float64, err error) {
	var xText, yText string
	if match := wktPointPattern.FindStringSubmatch(text); match != nil {
		xText, yText = match[1], match[2]
	} else if match := latLngPairPattern.FindStringSubmatch(text); match != nil {
		xText, yText = match[2], match[1]
	}
	x, xErr := strconv.ParseFloat(xText, 64)
	y, yErr := strconv.ParseFloat(yText, 64)
	if xErr != nil || yErr != nil {
		return 0, 0, ErrInvalid
	}
	return x, y, nil
}

// Degrees reads a latitude or a longitude. Neither has thousands, so 51,558 is a fraction.
func Degrees(text string) (float64, error) {
	return Number(strings.ReplaceAll(strings.TrimSuffix(text, "°"), ",", "."), DecimalPoint)
}

// Metres reads an easting or a northing. Neither is below 1,000 on land, so 525,516 has thousands.
func Metres(text string) (float64, error) {
	value, err := Number(text, 0)
	if errors.Is(err, ErrAmbiguous) {
		return Number(strings.ReplaceAll(text, ".", ","), DecimalPoint)
	}
	return value, err
}
