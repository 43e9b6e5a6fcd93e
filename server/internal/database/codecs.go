package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}},
		{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}},
	})
	return nil
}

// uuidCodec copies a binary value into a uuid.UUID. pgx's own codec formats it as text for UUID.Scan to parse.
type uuidCodec struct{ pgtype.UUIDCodec }

func (codec uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidScanPlan{}
	}
	return codec.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type uuidScanPlan struct{}

func (uuidScanPlan) Scan(source []byte, target any) error {
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
