package database

import (
	"database/sql"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// CollectRows runs query and converts each row with toRow. It never returns a nil slice without an error.
//
// It is for reads of hundreds of rows or more, which pgx decodes in about half the time of GORM and database/sql.
func CollectRows[Row any](query *gorm.DB, toRow pgx.RowToFunc[Row]) (collectedRows []Row, err error) {
	pool, isPool := query.Statement.ConnPool.(*sql.DB)
	if !isPool {
		// database/sql does not expose the connection of a transaction.
		collectedRows = []Row{}
		err = query.Find(&collectedRows).Error
		return collectedRows, err
	}

	statement := query.Session(&gorm.Session{DryRun: true}).Find(&[]map[string]any{}).Statement
	if statement.Error != nil {
		return nil, statement.Error
	}
	connection, err := pool.Conn(statement.Context)
	if err != nil {
		return nil, err
	}
	defer connection.Close()

	err = connection.Raw(func(driverConnection any) error {
		rows, err := driverConnection.(*stdlib.Conn).Conn().Query(statement.Context, statement.SQL.String(), statement.Vars...)
		if err != nil {
			return err
		}
		collectedRows, err = pgx.CollectRows(rows, toRow)
		return err
	})
	return collectedRows, err
}
