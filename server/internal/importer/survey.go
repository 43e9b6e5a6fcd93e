package importer

import (
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/importer/parse"
	"lampwright/server/internal/importer/table"
)

var (
	conventionByDateOrder = map[api.ImportDateOrder]parse.Conventions{
		api.ImportDateOrderDayFirst:   parse.DayFirst,
		api.ImportDateOrderMonthFirst: parse.MonthFirst,
	}
	conventionByDecimalSeparator = map[api.ImportDecimalSeparator]parse.Conventions{
		api.ImportDecimalSeparatorPoint: parse.DecimalPoint,
		api.ImportDecimalSeparatorComma: parse.DecimalComma,
	}
)

// survey holds the facts that depend on the whole file.
type survey struct {
	// references holds each reference once, as its first row spells it.
	references []string
	// firstLineByReference has lower-case keys.
	firstLineByReference map[string]int
	hasType              map[uuid.UUID]bool
	// positionCount excludes 0,0. A position is misplaced when its coordinates cannot be degrees and are not
	// near the organisation's centre on British National Grid.
	positionCount, misplacedCount int
}

// surveyRows also sets the conventions and options of the columns, and refuses an unknown projection.
func (job *job) surveyRows() (*survey, error) {
	result := &survey{firstLineByReference: map[string]int{}, hasType: map[uuid.UUID]bool{}}
	for row, err := range job.file.Rows() {
		if err != nil {
			return nil, err
		}
		if row.HasExtraCells {
			continue
		}
		result.addReference(job.layout.reference.getCell(row).Text, row.Line)
		assetType, _ := job.findType(row)
		result.hasType[assetType.ID] = true
		if coordinates, _ := job.layout.readCoordinates(row); coordinates != nil {
			result.addCoordinates(*coordinates, job.centre)
		}
		for _, column := range job.layout.valueColumns {
			column.surveyCell(column.getCell(row), job.file.HasDecimalPoints)
		}
	}

	if result.misplacedCount*2 > result.positionCount {
		return nil, apperror.New(http.StatusUnprocessableEntity, "unknown_projection",
			"%d of %d positions are neither latitude and longitude nor British National Grid within %d km of the default centre",
			result.misplacedCount, result.positionCount, maxDistanceKm)
	}
	for _, column := range job.layout.valueColumns {
		column.applyAnswers()
	}
	return result, nil
}

func (survey *survey) addReference(reference string, line int) {
	key := strings.ToLower(reference)
	if _, isRepeat := survey.firstLineByReference[key]; !isRepeat && validateReference(reference) == nil {
		survey.firstLineByReference[key] = line
		survey.references = append(survey.references, reference)
	}
}

func (survey *survey) addCoordinates(coordinates coordinates, centre api.Position) {
	survey.positionCount++
	if position, failure := coordinates.toPosition(); coordinates.isProjected() && (failure != nil || isDistant(position, centre)) {
		survey.misplacedCount++
	}
}

func (column *column) surveyCell(cell table.Cell, hasDecimalPoints bool) {
	if cell.Text == "" {
		return
	}
	if column.mapping.Target == api.ImportTargetNewField && column.hasKind(api.FieldKindChoice) {
		column.addOption(cell.Text)
	}
	// The display format of a workbook cell says nothing about how the text cells beside it were typed.
	if cell.Exact != "" {
		return
	}
	if strings.ContainsAny(cell.Text, ".,") && column.hasKind(api.FieldKindNumber) {
		number, _ := parse.SplitUnit(cell.Text)
		column.conventions |= parse.DetectDecimalSeparator(number)
		if _, err := parse.Number(number, 0); errors.Is(err, parse.ErrAmbiguous) && hasDecimalPoints && strings.Contains(number, ".") {
			column.conventions |= parse.DecimalPoint
		}
	}
	if column.hasKind(api.FieldKindDate) {
		column.conventions |= parse.DetectDateOrder(cell.Text)
	}
}

// applyAnswers replaces the detected conventions with those that the mapping states.
func (column *column) applyAnswers() {
	if order := column.mapping.DateOrder; order != nil {
		column.conventions = column.conventions&^(parse.DayFirst|parse.MonthFirst) | conventionByDateOrder[*order]
	}
	if separator := column.mapping.DecimalSeparator; separator != nil {
		column.conventions = column.conventions&^(parse.DecimalPoint|parse.DecimalComma) | conventionByDecimalSeparator[*separator]
	}
}
