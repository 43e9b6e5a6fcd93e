package database

import (
	"database/sql"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// errInTransaction exists because database/sql does not expose the connection of a transaction.
var errInTransaction = errors.New("query is in a transaction, whose rows pgx cannot read directly")

// CollectRows runs query and converts each row with toRow. It never returns a nil slice without an error.
//
// It is for reads of hundreds of rows or more, which pgx decodes in about half the time of GORM and database/sql.
func CollectRows[Row any](query *gorm.DB, toRow pgx.RowToFunc[Row]) (collectedRows []Row, err error) {
	err = readRows(query, func(rows pgx.Rows) error {
		collectedRows, err = pgx.CollectRows(rows, toRow)
		return err
	})
	if errors.Is(err, errInTransaction) {
		collectedRows = []Row{}
		err = query.Find(&collectedRows).Error
	}
	return collectedRows, err
}

// VisitRows scans each row of query into destinations and calls visit, while PostgreSQL produces the next rows.
// query must not be in a transaction.
func VisitRows(query *gorm.DB, destinations []any, visit func() error) error {
	return readRows(query, func(rows pgx.Rows) error {
		_, err := pgx.ForEachRow(rows, destinations, visit)
		return err
	})
}

func readRows(query *gorm.DB, read func(pgx.Rows) error) error {
	pool, isPool := query.Statement.ConnPool.(*sql.DB)
	if !isPool {
		return errInTransaction
	}
	statement := query.Session(&gorm.Session{DryRun: true}).Find(&[]map[string]any{}).Statement
	if statement.Error != nil {
		return statement.Error
	}
	connection, err := pool.Conn(statement.Context)
	if err != nil {
		return err
	}
	defer connection.Close()

	return connection.Raw(func(driverConnection any) error {
		rows, err := driverConnection.(*stdlib.Conn).Conn().Query(statement.Context, statement.SQL.String(), statement.Vars...)
		if err != nil {
			return err
		}
		return read(rows)
	})
}
