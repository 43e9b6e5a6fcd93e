// Package pmtiles validates the header of a PMTiles archive.
package pmtiles

import (
	"encoding/binary"
	"io"
	"net/http"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

const (
	magicNumber      = "PMTiles"
	supportedVersion = 3
	tileTypeMVT      = 1
	compressionNone  = 1
	compressionGzip  = 2
	// A client reads the header and the root directory with one request of this size.
	maxRootDirectoryEnd = 16384
	unitsPerDegree      = 1e7
)

type section struct {
	Offset, Length uint64
}

// header is the 127-byte, little-endian header of PMTiles version 3.
type header struct {
	MagicNumber                                          [7]byte
	Version                                              uint8
	RootDirectory, Metadata, LeafDirectories, TileData   section
	AddressedTileCount, TileEntryCount, TileContentCount uint64
	Clustered, InternalCompression, TileCompression      uint8
	TileType, MinZoom, MaxZoom                           uint8
	West, South, East, North                             int32
	CentreZoom                                           uint8
	CentreLng, CentreLat                                 int32
}

// ReadBounds returns the area that an archive covers, or a refusal if the app's map cannot draw it.
func ReadBounds(archive io.ReaderAt, sizeBytes int64) (api.Bounds, error) {
	var parsed header
	err := binary.Read(io.NewSectionReader(archive, 0, sizeBytes), binary.LittleEndian, &parsed)
	if err != nil || string(parsed.MagicNumber[:]) != magicNumber {
		return api.Bounds{}, newInvalidArchiveError("file does not start with a PMTiles header")
	}
	if err := parsed.validate(uint64(sizeBytes)); err != nil {
		return api.Bounds{}, err
	}
	bounds := api.Bounds{
		West:  float64(parsed.West) / unitsPerDegree,
		South: float64(parsed.South) / unitsPerDegree,
		East:  float64(parsed.East) / unitsPerDegree,
		North: float64(parsed.North) / unitsPerDegree,
	}
	isEmpty := bounds.West >= bounds.East || bounds.South >= bounds.North
	if isEmpty || bounds.West < -180 || bounds.East > 180 || bounds.South < -90 || bounds.North > 90 {
		return api.Bounds{}, newInvalidArchiveError("bounds %+v are not an area in degrees", bounds)
	}
	return bounds, nil
}

func (parsed header) validate(sizeBytes uint64) error {
	if parsed.Version != supportedVersion {
		return newInvalidArchiveError("PMTiles version is %d, expected %d", parsed.Version, supportedVersion)
	}
	for _, section := range []section{parsed.RootDirectory, parsed.Metadata, parsed.LeafDirectories, parsed.TileData} {
		if section.Offset > sizeBytes || section.Length > sizeBytes-section.Offset {
			return newInvalidArchiveError("section %+v ends after the file's %d bytes", section, sizeBytes)
		}
	}
	root := parsed.RootDirectory
	if root.Length == 0 || root.Offset < uint64(binary.Size(parsed)) || root.Offset+root.Length > maxRootDirectoryEnd {
		return newInvalidArchiveError("root directory %+v is not between the header and byte %d", root, maxRootDirectoryEnd)
	}
	if parsed.TileData.Length == 0 || parsed.MinZoom > parsed.MaxZoom {
		return newInvalidArchiveError("archive has no tiles")
	}
	if parsed.TileType != tileTypeMVT {
		return newUnsupportedTypeError("tile type is %d, expected %d (Mapbox Vector Tile)", parsed.TileType, tileTypeMVT)
	}
	for _, compression := range []uint8{parsed.InternalCompression, parsed.TileCompression} {
		if compression != compressionNone && compression != compressionGzip {
			return newUnsupportedTypeError("compression is %d, expected %d (none) or %d (gzip)", compression, compressionNone, compressionGzip)
		}
	}
	return nil
}

func newInvalidArchiveError(format string, args ...any) error {
	return apperror.New(http.StatusUnprocessableEntity, "invalid_tile_archive", format, args...)
}

func newUnsupportedTypeError(format string, args ...any) error {
	return apperror.New(http.StatusUnprocessableEntity, "unsupported_tile_type", format, args...)
}
