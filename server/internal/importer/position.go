package importer

import (
	"errors"
	"math"
	"net/http"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/importer/osgb"
	"lampwright/server/internal/importer/parse"
	"lampwright/server/internal/importer/table"
)

const (
	maxDistanceKm = 200
	earthRadiusKm = 6371
	maxLatitude   = 85
	maxLongitude  = 180
	// minProjectedCoordinate separates metres from degrees, mistyped ones included.
	minProjectedCoordinate = 1000
)

// coordinates is the position of a row as the file has it.
type coordinates struct {
	x, y   float64
	isGrid bool
	text   string
}

// readCoordinates uses the first of the mapped kinds of position that row has. It returns nil when it has none.
func (layout *layout) readCoordinates(row table.Row) (*coordinates, *failure) {
	result, err := readPair(layout.longitude.getCell(row), layout.latitude.getCell(row), false)
	if result == nil {
		result, err = readPoint(layout.point.getCell(row))
	}
	if result == nil {
		result, err = readPair(layout.easting.getCell(row), layout.northing.getCell(row), true)
	}
	switch {
	case result == nil:
		return nil, nil
	case err != nil:
		return nil, newFailure(api.ImportErrorCodeInvalidPosition, quoteText(result.text))
	case result.x == 0 && result.y == 0:
		return nil, newFailure(api.ImportErrorCodeZeroPosition)
	default:
		return result, nil
	}
}

func readPair(xCell, yCell table.Cell, isGrid bool) (*coordinates, error) {
	if xCell.Text == "" && yCell.Text == "" {
		return nil, nil
	}
	parseCoordinate, text := parse.Degrees, yCell.Text+", "+xCell.Text
	if isGrid {
		parseCoordinate, text = parse.Metres, xCell.Text+", "+yCell.Text
	}
	x, xErr := parseCoordinate(xCell.GetExactText())
	y, yErr := parseCoordinate(yCell.GetExactText())
	return &coordinates{x: x, y: y, isGrid: isGrid, text: strings.Trim(text, ", ")}, errors.Join(xErr, yErr)
}

func readPoint(cell table.Cell) (*coordinates, error) {
	if cell.Text == "" {
		return nil, nil
	}
	x, y, err := parse.Point(cell.Text)
	result := &coordinates{x: x, y: y, text: cell.Text}
	result.isGrid = result.isProjected()
	return result, err
}

func (coordinates coordinates) isProjected() bool {
	return max(math.Abs(coordinates.x), math.Abs(coordinates.y)) >= minProjectedCoordinate
}

func (coordinates coordinates) toPosition() (api.Position, *failure) {
	lat, lng := coordinates.y, coordinates.x
	isValid := math.Abs(lat) <= maxLatitude && math.Abs(lng) <= maxLongitude
	if coordinates.isGrid {
		lat, lng, isValid = osgb.ConvertToWGS84(coordinates.x, coordinates.y)
		lat, lng = roundDegrees(lat), roundDegrees(lng)
	}
	if !isValid {
		return api.Position{}, newFailure(api.ImportErrorCodeInvalidPosition, quoteText(coordinates.text))
	}
	return api.Position{Lat: lat, Lng: lng}, nil
}

// roundDegrees rounds to about a centimetre.
func roundDegrees(degrees float64) float64 {
	return math.Round(degrees*1e7) / 1e7
}

// isDistant applies the spherical law of cosines.
func isDistant(position, centre api.Position) bool {
	const radiansPerDegree = math.Pi / 180
	positionSin, positionCos := math.Sincos(position.Lat * radiansPerDegree)
	centreSin, centreCos := math.Sincos(centre.Lat * radiansPerDegree)
	angleCos := positionSin*centreSin + positionCos*centreCos*math.Cos((position.Lng-centre.Lng)*radiansPerDegree)
	return angleCos < math.Cos(float64(maxDistanceKm)/earthRadiusKm)
}

func newPositionNotMappedError() error {
	return apperror.New(http.StatusUnprocessableEntity, "position_not_mapped",
		"column_mapping needs latitude and longitude, easting and northing, or point")
}
