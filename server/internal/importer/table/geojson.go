package table

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"

	"lampwright/server/internal/apperror"
)

// GeometryColumnName is the name of the first column of a GeoJSON table. It holds each point as WKT.
const GeometryColumnName = "Geometry"

const featureIDColumnName = "GeoJSON id"

var (
	// supportedCRSPattern matches WGS 84, ETRS89 and British National Grid.
	supportedCRSPattern = regexp.MustCompile(`(?i)\b(CRS84|4326|4258|27700)$`)

	errStopped = errors.New("consumer stopped the iteration")
)

type feature struct {
	ID       json.RawMessage `json:"id"`
	Geometry struct {
		Type        string          `json:"type"`
		Coordinates json.RawMessage `json:"coordinates"`
	} `json:"geometry"`
	Properties json.RawMessage `json:"properties"`
}

type namedValue struct {
	name, text string
}

// openGeoJSON reads the file once more than other formats, because any feature can add a property.
func openGeoJSON(file *io.SectionReader, options Options) (*Table, error) {
	headerCells := []Cell{{Text: GeometryColumnName}}
	indexByName := map[string]int{}
	err := visitFeatures(file, func(_ int, _ string, values []namedValue) error {
		for _, value := range values {
			if _, isKnown := indexByName[value.name]; !isKnown {
				indexByName[value.name] = len(headerCells)
				headerCells = append(headerCells, Cell{Text: value.name})
			}
		}
		if len(headerCells) > MaxColumnCount {
			return apperror.TooMany("too_many_columns", "properties", len(headerCells), MaxColumnCount)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}

	source := func(yield func(Row, error) bool) {
		if !yield(Row{Cells: headerCells}, nil) {
			return
		}
		err := visitFeatures(file, func(number int, geometry string, values []namedValue) error {
			row := Row{Line: number, Cells: make([]Cell, len(headerCells))}
			row.Cells[0].Text = geometry
			for _, value := range values {
				row.Cells[indexByName[value.name]].Text = value.text
			}
			if !yield(row, nil) {
				return errStopped
			}
			return nil
		})
		if err != nil && !errors.Is(err, errStopped) {
			yield(Row{}, err)
		}
	}
	return buildTable(Description{Format: FormatGeoJSON, HasDecimalPoints: true}, source, options)
}

// visitFeatures streams a FeatureCollection and calls visit with each feature's number, from 1.
func visitFeatures(file *io.SectionReader, visit func(number int, geometry string, values []namedValue) error) error {
	input := &rowLimitReader{source: decodeText(file)}
	decoder := json.NewDecoder(input)
	number, hasFeatures := 1, false
	err := visitMembers(decoder, func(name string) error {
		if name != "features" {
			return validateMember(decoder, name)
		}
		hasFeatures = true
		if err := readDelimiter(decoder, '['); err != nil {
			return err
		}
		for ; decoder.More(); number++ {
			input.startRow()
			geometry, values, err := readFeature(decoder)
			if err != nil {
				return err
			}
			if slices.ContainsFunc(values, func(value namedValue) bool { return isMisencoded(value.name) || isMisencoded(value.text) }) {
				return newEncodingError(number)
			}
			if err := visit(number, geometry, values); err != nil {
				return err
			}
		}
		return readDelimiter(decoder, ']')
	})
	if _, isRefusal := apperror.As(err); isRefusal || errors.Is(err, errStopped) {
		return err
	}
	if err != nil {
		return newMalformedFileError(number, err)
	}
	if !hasFeatures || decoder.More() {
		return newUnsupportedFormatError()
	}
	return nil
}

// validateMember reads a member of the FeatureCollection and refuses a coordinate system that cannot be converted.
func validateMember(decoder *json.Decoder, name string) error {
	if name != "crs" {
		return decoder.Decode(new(json.RawMessage))
	}
	var crs struct{ Properties struct{ Name string } }
	if err := decoder.Decode(&crs); err != nil {
		return err
	}
	if crsName := crs.Properties.Name; crsName != "" && !supportedCRSPattern.MatchString(crsName) {
		return newRefusal("unknown_projection", "crs %q is neither latitude and longitude nor British National Grid", crsName)
	}
	return nil
}

func readFeature(decoder *json.Decoder) (geometry string, values []namedValue, err error) {
	var parsed feature
	if err := decoder.Decode(&parsed); err != nil {
		return "", nil, err
	}
	if bytes.HasPrefix(parsed.Properties, []byte("{")) {
		// A map would lose the order of the properties.
		properties := json.NewDecoder(bytes.NewReader(parsed.Properties))
		err = visitMembers(properties, func(name string) error {
			var value json.RawMessage
			err := properties.Decode(&value)
			values = append(values, namedValue{CleanText(name), formatJSONValue(value)})
			return err
		})
	}
	if id := formatJSONValue(parsed.ID); id != "" {
		values = append(values, namedValue{featureIDColumnName, id})
	}
	return parsed.formatGeometry(), values, err
}

// formatGeometry returns a single point as WKT, and the type name of any other geometry.
func (parsed feature) formatGeometry() string {
	pointsJSON := parsed.Geometry.Coordinates
	if parsed.Geometry.Type == "Point" {
		pointsJSON = fmt.Appendf(nil, "[%s]", pointsJSON)
	}
	var points [][]json.Number
	if err := json.Unmarshal(pointsJSON, &points); err != nil || len(points) != 1 || len(points[0]) < 2 {
		return CleanText(parsed.Geometry.Type)
	}
	return fmt.Sprintf("POINT (%s %s)", points[0][0], points[0][1])
}

func formatJSONValue(value json.RawMessage) string {
	var text string
	if err := json.Unmarshal(value, &text); err != nil {
		text = string(value)
	}
	return CleanText(text)
}

// visitMembers reads an object. visit must read the value of the member called name from decoder.
func visitMembers(decoder *json.Decoder, visit func(name string) error) error {
	if err := readDelimiter(decoder, '{'); err != nil {
		return err
	}
	for decoder.More() {
		token, err := decoder.Token()
		if err != nil {
			return err
		}
		name, _ := token.(string)
		if err := visit(name); err != nil {
			return err
		}
	}
	return readDelimiter(decoder, '}')
}

func readDelimiter(decoder *json.Decoder, expected json.Delim) error {
	token, err := decoder.Token()
	if err == nil && token != expected {
		return fmt.Errorf("found %v, expected %v", token, expected)
	}
	return err
}
