package database

import (
	"database/sql"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// ForEachRow scans each row of query into destinations and then calls handleRow.
//
// It is for reads of thousands of rows: pgx decodes them directly, whereas database/sql allocates for every value.
// database/sql does not expose the connection of a transaction, so query must not belong to one.
func ForEachRow(query *gorm.DB, destinations []any, handleRow func() error) error {
	statement := query.Session(&gorm.Session{DryRun: true}).Find(&[]map[string]any{}).Statement
	if statement.Error != nil {
		return statement.Error
	}
	pool, isPool := statement.ConnPool.(*sql.DB)
	if !isPool {
		return errors.New("query of ForEachRow belongs to a transaction")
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
		_, err = pgx.ForEachRow(rows, destinations, handleRow)
		return err
	})
}
