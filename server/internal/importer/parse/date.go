package parse

import (
	"regexp"
	"strconv"
	"strings"
	"time"
)

const (
	minYear = 1800
	maxYear = 2200
	// centuryPivot is the first two-digit year of the 1900s.
	centuryPivot = 50
)

var (
	timeOfDayPattern = regexp.MustCompile(`[t, ]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?(am|pm)? ?(z|utc|gmt|bst|[+-]\d\d(:?\d\d)?)?$`)
	weekdayPattern   = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? `)
	compactPattern   = regexp.MustCompile(`^((?:19|20)\d\d)(\d\d)(\d\d)$`)
	datePartsPattern = regexp.MustCompile(`^(\d{1,4}|[a-z]+)(?:st|nd|rd|th)?[-/., ]+(\d{1,2}|[a-z]+)(?:st|nd|rd|th)?[-/., ]+(\d{1,4})$`)
)

// Date reads a calendar date and returns it as YYYY-MM-DD. conventions resolves one like 03/04/2021 that has
// two readings. A time of day and its offset are ignored, so the date never shifts.
func Date(text string, conventions Conventions) (string, error) {
	dayFirst, monthFirst := readDate(text)
	return chooseReading(dayFirst, monthFirst, conventions)
}

// DetectDateOrder returns the convention that text proves, or the empty set.
func DetectDateOrder(text string) Conventions {
	return detectConvention(readDate(text))
}

func readDate(text string) (dayFirst, monthFirst reading[string]) {
	text = weekdayPattern.ReplaceAllString(timeOfDayPattern.ReplaceAllString(strings.ToLower(text), ""), "")
	parts := datePartsPattern.FindStringSubmatch(text)
	if parts == nil {
		parts = compactPattern.FindStringSubmatch(text)
	}
	if parts == nil {
		return dayFirst, monthFirst
	}

	first, second, third := parts[1], parts[2], parts[3]
	dayFirstDate, monthFirstDate := formatDate(third, second, first), formatDate(third, first, second)
	switch {
	case findMonthByName(first) > 0:
		dayFirstDate = monthFirstDate
	case len(first) == 4:
		dayFirstDate = formatDate(first, second, third)
		monthFirstDate = dayFirstDate
	case findMonthByName(second) > 0:
		monthFirstDate = dayFirstDate
	}
	return reading[string]{DayFirst, dayFirstDate, dayFirstDate != ""}, reading[string]{MonthFirst, monthFirstDate, monthFirstDate != ""}
}

// formatDate returns the date as YYYY-MM-DD, or "" if it does not exist.
func formatDate(yearText, monthText, dayText string) string {
	year, _ := strconv.Atoi(yearText)
	day, _ := strconv.Atoi(dayText)
	month, err := strconv.Atoi(monthText)
	if err != nil {
		month = findMonthByName(monthText)
	}
	if len(yearText) == 2 && year < centuryPivot {
		year += 2000
	} else if len(yearText) == 2 {
		year += 1900
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if year < minYear || year > maxYear || int(date.Month()) != month || date.Day() != day {
		return ""
	}
	return date.Format(time.DateOnly)
}

// findMonthByName returns the number of the English month that starts with name, or 0.
func findMonthByName(name string) int {
	const minNameLength = 3
	for month := time.January; month <= time.December && len(name) >= minNameLength; month++ {
		if fullName := month.String(); len(name) <= len(fullName) && strings.EqualFold(fullName[:len(name)], name) {
			return int(month)
		}
	}
	return 0
}
