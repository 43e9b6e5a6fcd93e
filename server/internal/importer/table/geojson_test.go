package table_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const cleanGeoJSON = `{"type": "FeatureCollection", "features": [
	{"properties": {"ref": "017", "watts": 70.5}, "geometry": {"type": "Point", "coordinates": [-0.14, 51.54, 30]}},
	{"properties": {"lit": true, "ref": null}, "geometry": {"type": "MultiPoint", "coordinates": [[-0.15, 51.55]]}},
	{"id": 3, "properties": null, "geometry": {"type": "LineString", "coordinates": [[0, 1], [2, 3]]}}
]}`

func TestGeoJSONHasAColumnForTheGeometryAndEachProperty(t *testing.T) {
	assert.Equal(t, [][]string{
		{"Geometry", "ref", "watts", "lit", "GeoJSON id"},
		{"POINT (-0.14 51.54)", "017", "70.5", "", ""},
		{"POINT (-0.15 51.55)", "", "", "true", ""},
		{"LineString", "", "", "", "3"},
	}, readTexts(t, cleanGeoJSON))
}

func TestGeoJSONInAnotherCoordinateSystemIsRefused(t *testing.T) {
	requireRefusal(t, `{"crs": {"properties": {"name": "urn:ogc:def:crs:EPSG::3857"}}, `+cleanGeoJSON[1:], "unknown_projection")
}

func TestTruncatedGeoJSONIsRefusedWithItsFeatureNumber(t *testing.T) {
	assert.Equal(t, new(3), requireRefusal(t, cleanGeoJSON[:len(cleanGeoJSON)-20], "malformed_file").Line)
}

func TestJSONWithoutFeaturesIsRefused(t *testing.T) {
	requireRefusal(t, `{"items": []}`, "unsupported_format")
}
