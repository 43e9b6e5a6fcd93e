package osgb_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/internal/importer/osgb"
)

// The expected values come from PROJ with the same Helmert transformation.
func TestConvertToWGS84MatchesReferenceValues(t *testing.T) {
	const centimetreInDegrees = 1e-7
	cases := []struct{ easting, northing, expectedLat, expectedLng float64 }{
		{525516, 185918, 51.55818818, -0.19081688},
		{651409, 313177, 52.65797659, 1.71603846},
		{259000, 665000, 55.85750749, -4.25422105},
	}
	for _, testCase := range cases {
		lat, lng, _ := osgb.ConvertToWGS84(testCase.easting, testCase.northing)

		assert.InDelta(t, testCase.expectedLat, lat, centimetreInDegrees)
		assert.InDelta(t, testCase.expectedLng, lng, centimetreInDegrees)
	}
}

func TestConvertToWGS84RejectsCoordinatesOutsideTheGrid(t *testing.T) {
	_, _, isOnGrid := osgb.ConvertToWGS84(715000, 734000)

	assert.False(t, isOnGrid)
}
