package table

import (
	"archive/zip"
	"bufio"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"regexp"
	"strings"

	"github.com/xuri/excelize/v2"
)

const maxMergeCount = 1_000_000

var mergeCellPattern = regexp.MustCompile(`mergeCell ref="([A-Z]+\d+):([A-Z]+\d+)"`)

// verticalMerge is a merged cell that spans several rows. Only its first row stores the value.
type verticalMerge struct {
	columnIndex, lastLine int
}

// fillMergedCells repeats the value of a merged cell, such as a street, in each row that it spans.
func fillMergedCells(source rowSource, mergesByFirstLine map[int][]verticalMerge) rowSource {
	return func(yield func(Row, error) bool) {
		var mergedCells [MaxColumnCount]Cell
		var lastLines [MaxColumnCount]int
		for row, err := range source {
			for _, merge := range mergesByFirstLine[row.Line] {
				mergedCells[merge.columnIndex], lastLines[merge.columnIndex] = row.GetCell(merge.columnIndex), merge.lastLine
			}
			hasOwnValues := getFilledWidth(row.Cells) > 0
			for index, lastLine := range lastLines {
				if hasOwnValues && row.Line <= lastLine {
					row.Cells = append(row.Cells, make([]Cell, max(0, index+1-len(row.Cells)))...)
					row.Cells[index] = mergedCells[index]
				}
			}
			if !yield(row, err) {
				return
			}
		}
	}
}

// readVerticalMerges scans the sheet's XML, because excelize's GetMergeCells loads the whole sheet into memory.
func readVerticalMerges(archive *zip.Reader, sheetName string) (mergesByFirstLine map[int][]verticalMerge, err error) {
	sheet, err := openSheetPart(archive, sheetName)
	if err != nil {
		return nil, err
	}
	defer sheet.Close()

	mergesByFirstLine = map[int][]verticalMerge{}
	reader := bufio.NewReader(sheet)
	for mergeCount := 0; mergeCount <= maxMergeCount; {
		tag, err := reader.ReadSlice('>')
		if errors.Is(err, io.EOF) {
			return mergesByFirstLine, nil
		}
		if err != nil && !errors.Is(err, bufio.ErrBufferFull) {
			return nil, err
		}
		if !bytes.Contains(tag, []byte("mergeCell ")) {
			continue
		}
		if firstLine, merge, isVertical := parseMergeTag(string(tag)); isVertical {
			mergesByFirstLine[firstLine] = append(mergesByFirstLine[firstLine], merge)
			mergeCount++
		}
	}
	return nil, fmt.Errorf("sheet has more than %d merged cells", maxMergeCount)
}

func parseMergeTag(tag string) (firstLine int, merge verticalMerge, isVertical bool) {
	match := mergeCellPattern.FindStringSubmatch(tag)
	if match == nil {
		return 0, verticalMerge{}, false
	}
	columnNumber, firstLine, firstErr := excelize.CellNameToCoordinates(match[1])
	_, lastLine, lastErr := excelize.CellNameToCoordinates(match[2])
	isValid := firstErr == nil && lastErr == nil && columnNumber <= MaxColumnCount
	return firstLine, verticalMerge{columnIndex: columnNumber - 1, lastLine: lastLine}, isValid && lastLine > firstLine
}

func openSheetPart(archive *zip.Reader, sheetName string) (fs.File, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := errors.Join(decodePart(archive, "xl/workbook.xml", &workbook), decodePart(archive, "xl/_rels/workbook.xml.rels", &relationships)); err != nil {
		return nil, err
	}
	targetByID := map[string]string{}
	for _, relationship := range relationships.Items {
		targetByID[relationship.ID] = relationship.Target
	}
	for _, sheet := range workbook.Sheets {
		if sheet.Name == sheetName {
			return archive.Open(path.Join("xl", strings.TrimPrefix(targetByID[sheet.RelationshipID], "/xl/")))
		}
	}
	return nil, fmt.Errorf("workbook has no sheet %q", sheetName)
}

func decodePart(archive *zip.Reader, name string, target any) error {
	content, err := fs.ReadFile(archive, name)
	if err != nil {
		return err
	}
	return xml.Unmarshal(content, target)
}
