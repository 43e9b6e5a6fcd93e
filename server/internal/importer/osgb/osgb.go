// Package osgb converts British National Grid coordinates to WGS 84 with Ordnance Survey's inverse
// Transverse Mercator projection and seven-parameter Helmert transformation, which is accurate to a few metres.
package osgb

import "math"

type ellipsoid struct {
	semiMajorAxis, semiMinorAxis float64
}

var (
	airy1830 = ellipsoid{6377563.396, 6356256.909}
	wgs84    = ellipsoid{6378137, 6356752.314245}
)

const (
	radiansPerDegree    = math.Pi / 180
	radiansPerArcsecond = radiansPerDegree / 3600

	scaleFactor    = 0.9996012717
	originLat      = 49 * radiansPerDegree
	originLng      = -2 * radiansPerDegree
	originEasting  = 400_000
	originNorthing = -100_000
	maxEasting     = 700_000
	maxNorthing    = 1_300_000

	// iterationCount brings both latitude iterations below 0.1 mm.
	iterationCount = 5
)

// ConvertToWGS84 returns the latitude and longitude in degrees. isOnGrid is false outside the grid's extent.
func ConvertToWGS84(easting, northing float64) (lat, lng float64, isOnGrid bool) {
	if easting < 0 || easting > maxEasting || northing < 0 || northing > maxNorthing {
		return 0, 0, false
	}
	lat, lng = wgs84.convertToGeodetic(shiftDatum(airy1830.convertToCartesian(invertProjection(easting, northing))))
	return lat / radiansPerDegree, lng / radiansPerDegree, true
}

// invertProjection returns the OSGB36 latitude and longitude in radians.
func invertProjection(easting, northing float64) (lat, lng float64) {
	lat = originLat
	for range iterationCount {
		lat += (northing - originNorthing - calculateMeridionalArc(lat)) / (airy1830.semiMajorAxis * scaleFactor)
	}

	sin, cos := math.Sincos(lat)
	eccentricitySquared := airy1830.getEccentricitySquared()
	nu := scaleFactor * airy1830.calculateNormalRadius(lat)
	rho := nu * (1 - eccentricitySquared) / (1 - eccentricitySquared*sin*sin)
	etaSquared := nu/rho - 1
	tan := sin / cos
	tan2, tan4, tan6 := tan*tan, math.Pow(tan, 4), math.Pow(tan, 6)
	x := (easting - originEasting) / nu

	lat -= tan * nu / rho * (x*x/2 -
		math.Pow(x, 4)/24*(5+3*tan2+etaSquared-9*tan2*etaSquared) +
		math.Pow(x, 6)/720*(61+90*tan2+45*tan4))
	lng = originLng + (x-
		x*x*x/6*(nu/rho+2*tan2)+
		math.Pow(x, 5)/120*(5+28*tan2+24*tan4)-
		math.Pow(x, 7)/5040*(61+662*tan2+1320*tan4+720*tan6))/cos
	return lat, lng
}

func calculateMeridionalArc(lat float64) float64 {
	n := (airy1830.semiMajorAxis - airy1830.semiMinorAxis) / (airy1830.semiMajorAxis + airy1830.semiMinorAxis)
	n2, n3 := n*n, n*n*n
	difference, sum := lat-originLat, lat+originLat
	return airy1830.semiMinorAxis * scaleFactor * ((1+n+1.25*n2+1.25*n3)*difference -
		(3*n+3*n2+21.0/8*n3)*math.Sin(difference)*math.Cos(sum) +
		15.0/8*(n2+n3)*math.Sin(2*difference)*math.Cos(2*sum) -
		35.0/24*n3*math.Sin(3*difference)*math.Cos(3*sum))
}

// shiftDatum transforms Cartesian coordinates from OSGB36 to WGS 84.
func shiftDatum(x, y, z float64) (float64, float64, float64) {
	const (
		translationX, translationY, translationZ = 446.448, -125.157, 542.060

		rotationX = 0.1502 * radiansPerArcsecond
		rotationY = 0.2470 * radiansPerArcsecond
		rotationZ = 0.8421 * radiansPerArcsecond
		scale     = 1 - 20.4894e-6
	)
	return translationX + scale*x - rotationZ*y + rotationY*z,
		translationY + rotationZ*x + scale*y - rotationX*z,
		translationZ - rotationY*x + rotationX*y + scale*z
}

func (shape ellipsoid) getEccentricitySquared() float64 {
	axisRatio := shape.semiMinorAxis / shape.semiMajorAxis
	return 1 - axisRatio*axisRatio
}

func (shape ellipsoid) calculateNormalRadius(lat float64) float64 {
	return shape.semiMajorAxis / math.Sqrt(1-shape.getEccentricitySquared()*math.Pow(math.Sin(lat), 2))
}

func (shape ellipsoid) convertToCartesian(lat, lng float64) (x, y, z float64) {
	radius := shape.calculateNormalRadius(lat)
	return radius * math.Cos(lat) * math.Cos(lng),
		radius * math.Cos(lat) * math.Sin(lng),
		radius * (1 - shape.getEccentricitySquared()) * math.Sin(lat)
}

func (shape ellipsoid) convertToGeodetic(x, y, z float64) (lat, lng float64) {
	axisDistance := math.Hypot(x, y)
	for range iterationCount {
		lat = math.Atan2(z+shape.getEccentricitySquared()*shape.calculateNormalRadius(lat)*math.Sin(lat), axisDistance)
	}
	return lat, math.Atan2(y, x)
}
