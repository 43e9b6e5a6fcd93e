package importer

import (
	"slices"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/assetrow"
)

// headersByTarget lists normalised column names, the most specific first.
var headersByTarget = map[api.ImportTarget][]string{
	api.ImportTargetReference: strings.Fields(`reference assetreference assetref assetid assetnumber assetno ref
		uniqueid centralassetid identifier featureid facilityid id`),
	api.ImportTargetAssetType: strings.Fields(`assettype type`),
	api.ImportTargetLatitude:  strings.Fields(`latitude lat gpslatitude gpslat latitudewgs84 wgs84latitude latitudedeg`),
	api.ImportTargetLongitude: strings.Fields(`longitude lng lon long gpslongitude gpslng gpslon gpslong longitudewgs84 wgs84longitude longitudedeg`),
	api.ImportTargetEasting:   strings.Fields(`easting eastings east oseasting grideasting eastingm`),
	api.ImportTargetNorthing:  strings.Fields(`northing northings north osnorthing gridnorthing northingm`),
	api.ImportTargetPoint:     strings.Fields(`geometry wkt geom thegeom point coordinates`),
	api.ImportTargetStreet:    strings.Fields(`street streetname road roadname sitename site streetaddress address`),
	api.ImportTargetLocationDescription: strings.Fields(`locationdescription location featurelocation featurelo
		unitlocation description position`),
	api.ImportTargetCircuitID: strings.Fields(`circuit circuitid circuitreference circuitref feederpillar pillar`),
	api.ImportTargetLanternWattageW: strings.Fields(`wattagew wattage watts watt lanternwattage lanternwattagew lampwattage
		lampwatts circuitwatts powerw power`),
	api.ImportTargetLanternMake:     strings.Fields(`lanternmake lanternmanufacturer lampmanufacturer make manufacturer`),
	api.ImportTargetLanternSupplier: strings.Fields(`lanternsupplier supplier`),
	api.ImportTargetLanternInstalledOn: strings.Fields(`lanterninstalldate lanterninstalledon installdate installationdate
		dateinstalled installedon installed`),
	api.ImportTargetLanternGuaranteeMonths: strings.Fields(`lanternguaranteemonths guaranteemonths warrantymonths`),
}

// A GIS generates these identifiers, and may number each export from 1 again.
var generatedIDHeaders = strings.Fields(`objectid fid geojsonid globalid`)

// A column with one of these names holds degrees or metres, depending on its values.
var (
	xHeaders = strings.Fields(`x xcoord xcoordinate pointx`)
	yHeaders = strings.Fields(`y ycoord ycoordinate pointy`)
)

func isKnownHeader(text string) bool {
	header := assetrow.NormaliseHeader(text)
	for _, headers := range headersByTarget {
		if slices.Contains(headers, header) {
			return true
		}
	}
	if slices.Contains(generatedIDHeaders, header) {
		return true
	}
	// A single letter is also a common value, as in a column of Y and N.
	return len(header) > 1 && (slices.Contains(xHeaders, header) || slices.Contains(yHeaders, header))
}
