// Package auth signs users in and authenticates their tokens.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
)

const (
	tokenLifetime   = 30 * 24 * time.Hour
	minSecretLength = 32
)

// Authenticator issues and verifies session tokens.
type Authenticator struct {
	secret []byte
}

type tokenClaims struct {
	jwt.RegisteredClaims
	UserID       uuid.UUID `json:"user_id"`
	TokenVersion int       `json:"token_version"`
}

// NewAuthenticator returns an Authenticator that signs tokens with secret.
func NewAuthenticator(secret string) (Authenticator, error) {
	if len(secret) < minSecretLength {
		return Authenticator{}, fmt.Errorf("JWT_SECRET has %d bytes, minimum is %d", len(secret), minSecretLength)
	}
	return Authenticator{secret: []byte(secret)}, nil
}

// CreateSession issues a token for user.
func (authenticator Authenticator) CreateSession(user model.User, now time.Time) (api.Session, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime))},
		UserID:           user.ID,
		TokenVersion:     user.TokenVersion,
	}).SignedString(authenticator.secret)
	return api.Session{Token: token, User: user.ToAPI(), Permissions: access.ListPermissions(user.Role)}, err
}

// RefreshSession issues a new token for the scope's user.
func (authenticator Authenticator) RefreshSession(scope access.Scope) (api.Session, error) {
	user, err := access.FindByID[model.User](scope, "user", scope.UserID)
	if err != nil {
		return api.Session{}, err
	}
	return authenticator.CreateSession(user, scope.Now)
}

// parseToken verifies the signature only. Authenticate checks the expiry, which depends on the user's state.
func (authenticator Authenticator) parseToken(token string) (tokenClaims, error) {
	var claims tokenClaims
	getSecret := func(*jwt.Token) (any, error) { return authenticator.secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getSecret,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithoutClaimsValidation())
	return claims, err
}
