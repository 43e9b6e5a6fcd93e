// Package model maps the database tables for GORM. The migrations define the schema.
package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"lampwright/server/api"
)

type Organisation struct {
	ID                 uuid.UUID
	Name               string
	CentreLat          float64
	CentreLng          float64
	AnnualBurningHours int
	Currency           string
	TimeZone           string
	EnergyPricePerKwh  *decimal.Decimal
}

type User struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	Email        string
	PasswordHash string
	DisplayName  string
	Role         api.Role
	// TokenVersion is stored in each token. Incrementing it revokes the user's tokens.
	TokenVersion  int
	DeactivatedAt *time.Time
	RemovedAt     *time.Time
}

// ToAPI returns the user without credentials.
func (user User) ToAPI() api.User {
	return api.User{
		ID:          user.ID,
		OrgID:       user.OrgID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        user.Role,
		Active:      user.DeactivatedAt == nil,
	}
}
