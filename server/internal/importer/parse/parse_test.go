package parse_test

import (
	"math"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/importer/parse"
)

func assertParsed[Value any](t *testing.T, parseText func(string) (Value, error), expectedByText map[string]Value) {
	t.Helper()
	for text, expected := range expectedByText {
		actual, err := parseText(text)
		assert.NoError(t, err, text)
		assert.Equal(t, expected, actual, text)
	}
}

func assertRejected[Value any](t *testing.T, parseText func(string) (Value, error), expectedErr error, texts ...string) {
	t.Helper()
	for _, text := range texts {
		_, err := parseText(text)
		assert.ErrorIs(t, err, expectedErr, text)
	}
}

func bindConventions[Value any](parseText func(string, parse.Conventions) (Value, error), conventions parse.Conventions) func(string) (Value, error) {
	return func(text string) (Value, error) { return parseText(text, conventions) }
}

func TestNumberReadsUnambiguousSpellings(t *testing.T) {
	assertParsed(t, bindConventions(parse.Number, 0), map[string]float64{
		"70": 70, "70.0": 70, "12,5": 12.5, "0,125": 0.125, ".5": 0.5, "−3": -3, "5.15e+01": 51.5,
		"1,234.5": 1234.5, "1.234,5": 1234.5, "1 234,5": 1234.5, "1'234.5": 1234.5, "1,234,567": 1234567,
	})
}

func TestNumberRejectsTextThatOnlyContainsANumber(t *testing.T) {
	assertRejected(t, bindConventions(parse.Number, 0), parse.ErrInvalid,
		"", ".", "250/100", "10 - 100", "10-100", "286(LED)", "about 70", "1,2,3", "NaN", "Inf", "0x10", "1_000", "1e999", "#N/A")
}

func TestNumberWithTwoReadingsIsAmbiguous(t *testing.T) {
	assertRejected(t, bindConventions(parse.Number, 0), parse.ErrAmbiguous, "1,234", "1.234")
}

func TestNumberWithTwoReadingsFollowsTheConvention(t *testing.T) {
	assertParsed(t, bindConventions(parse.Number, parse.DecimalComma), map[string]float64{"1,234": 1.234, "1.234": 1234})
}

func TestDateReadsUnambiguousSpellings(t *testing.T) {
	for _, text := range []string{
		"2021-04-23", "2021/4/23", "20210423", "23/04/2021", "4/23/2021", "23.04.21", "23-Apr-21", "23rd April 2021",
		"April 23, 2021", "Friday, 23 April 2021", "23/04/2021 08:33:58 AM", "2021/04/23 06:00:00+00",
	} {
		assertParsed(t, bindConventions(parse.Date, 0), map[string]string{text: "2021-04-23"})
	}
}

func TestDateIsNotShiftedByItsOffset(t *testing.T) {
	assertParsed(t, bindConventions(parse.Date, 0), map[string]string{"2021-04-23T23:30:00.000-08:00": "2021-04-23"})
}

func TestDateReadsTwoDigitYearsFrom1950To2049(t *testing.T) {
	assertParsed(t, bindConventions(parse.Date, 0), map[string]string{"23/04/50": "1950-04-23", "23/04/49": "2049-04-23"})
}

func TestDateRejectsImpossibleAndPartialDates(t *testing.T) {
	assertRejected(t, bindConventions(parse.Date, 0), parse.ErrInvalid,
		"", "0", "44309", "2021", "April 2021", "2022/2023", "31/02/2021", "13/13/2021", "2021-23-04", "23/04/202", "last spring")
}

func TestDateWithTwoReadingsIsAmbiguousWhenTheColumnMixesOrders(t *testing.T) {
	assertRejected(t, bindConventions(parse.Date, parse.DayFirst|parse.MonthFirst), parse.ErrAmbiguous, "03/04/2021")
}

func TestDateWithTwoReadingsFollowsTheConvention(t *testing.T) {
	assertParsed(t, bindConventions(parse.Date, parse.MonthFirst), map[string]string{"03/04/2021": "2021-03-04"})
}

func TestBoolReadsYesAndNo(t *testing.T) {
	assertParsed(t, parse.Bool, map[string]bool{"Yes": true, "y": true, "TRUE": true, "1": true, "No": false, "0": false})
}

func TestDegreesReadsThreeDigitsAfterASeparatorAsAFraction(t *testing.T) {
	assertParsed(t, parse.Degrees, map[string]float64{"51,558": 51.558, "51.558°": 51.558})
}

func TestMetresReadsThreeDigitsAfterASeparatorAsThousands(t *testing.T) {
	assertParsed(t, parse.Metres, map[string]float64{"525,516": 525516, "525.516": 525516})
}

func TestPointReadsWKTAndLatitudeLongitudePairs(t *testing.T) {
	for _, text := range []string{"POINT (-0.14 51.54)", "point(-0.14 51.54)", "SRID=4326;POINT Z (-0.14 51.54 30)", "(51.54, -0.14)"} {
		x, y, err := parse.Point(text)

		require.NoError(t, err, text)
		assert.Equal(t, []float64{-0.14, 51.54}, []float64{x, y}, text)
	}
}

func FuzzNumberReturnsAValueThatItReadsBack(f *testing.F) {
	f.Add("1,234.5", uint8(0))
	f.Add("-1.234e5", uint8(parse.DecimalComma))
	f.Fuzz(func(t *testing.T, text string, conventions uint8) {
		if number, err := parse.Number(text, parse.Conventions(conventions)); err == nil {
			assertParsed(t, bindConventions(parse.Number, parse.DecimalPoint), map[string]float64{strconv.FormatFloat(number, 'f', -1, 64): number})
		}
	})
}

func FuzzDateReturnsAValueThatItReadsBack(f *testing.F) {
	f.Add("03/04/21 10:00", uint8(parse.DayFirst))
	f.Add("Friday, 23rd April 2021", uint8(0))
	f.Fuzz(func(t *testing.T, text string, conventions uint8) {
		if date, err := parse.Date(text, parse.Conventions(conventions)); err == nil {
			assertParsed(t, bindConventions(parse.Date, 0), map[string]string{date: date})
		}
	})
}

func FuzzPointReturnsFiniteCoordinates(f *testing.F) {
	f.Add("POINT Z (-0.14 5.154e1 30)")
	f.Add("(51.54, -0.14)")
	f.Fuzz(func(t *testing.T, text string) {
		x, y, _ := parse.Point(text)

		assert.LessOrEqual(t, max(math.Abs(x), math.Abs(y)), math.MaxFloat64)
	})
}
