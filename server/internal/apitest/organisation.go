package apitest

import (
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lampwright/server/api"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/event"
	"lampwright/server/internal/httpapi"
	"lampwright/server/internal/model"
	"lampwright/server/internal/settings"
	"lampwright/server/internal/storage"
)

// Password is the password of every user that NewClient creates.
const Password = "correct horse battery"

// JWTSecret signs the token of every client.
const JWTSecret = "test-secret-with-at-least-32-bytes"

var (
	// StartTime is the initial time of each organisation's clock.
	StartTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)
	// Centre is the default centre of each organisation.
	Centre = api.Position{Lat: 51.54, Lng: -0.14}
)

var hashPassword = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// Organisation is a new organisation in Europe/London with its own router, clock and a client for each role.
type Organisation struct {
	ID      uuid.UUID
	Server  *httpapi.Server
	Handler http.Handler

	Admin, Supervisor, Operative, Clerk *Client

	t            testing.TB
	now          atomic.Pointer[time.Time]
	columnTypeID uuid.UUID
	assetCount   int
}

// NewOrganisation creates an organisation with the starter fault codes and no asset types.
func NewOrganisation(t testing.TB) *Organisation {
	t.Helper()
	return NewOrganisationAt(t, StartTime)
}

// NewOrganisationAt is NewOrganisation with a clock that starts at now.
func NewOrganisationAt(t testing.TB, now time.Time) *Organisation {
	t.Helper()
	record, err := settings.CreateOrganisation(sharedDatabase.DB,
		settings.NewOrganisation{Name: "Test Council", Centre: Centre, Currency: "GBP", TimeZone: "Europe/London"})
	require.NoError(t, err)
	authenticator, err := auth.NewAuthenticator(JWTSecret)
	require.NoError(t, err)

	organisation := &Organisation{ID: record.ID, t: t}
	organisation.SetTime(now)
	organisation.Server = &httpapi.Server{
		DB:            sharedDatabase.DB,
		Store:         storage.Disk{Directory: t.TempDir()},
		Authenticator: authenticator,
		Events:        event.NewHub(),
		Logger:        slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:           organisation.Now,
	}
	organisation.Handler, err = httpapi.NewRouter(organisation.Server, httpapi.RouterOptions{})
	require.NoError(t, err)

	organisation.Admin = organisation.NewClient(api.RoleAdmin)
	organisation.Supervisor = organisation.NewClient(api.RoleSupervisor)
	organisation.Operative = organisation.NewClient(api.RoleOperative)
	organisation.Clerk = organisation.NewClient(api.RoleClerk)
	return organisation
}

// NewClient adds a user with role and returns a client that is signed in as them.
func (organisation *Organisation) NewClient(role api.Role) *Client {
	t := organisation.t
	t.Helper()
	passwordHash, err := hashPassword()
	require.NoError(t, err)
	user := model.User{
		ID:           uuid.New(),
		OrgID:        organisation.ID,
		Email:        uuid.NewString() + "@example.test",
		PasswordHash: string(passwordHash),
		DisplayName:  "Test " + string(role),
		Role:         role,
	}
	require.NoError(t, sharedDatabase.Create(&user).Error)
	session, err := organisation.Server.Authenticator.CreateSession(user, organisation.Now())
	require.NoError(t, err)
	return &Client{User: session.User, Token: session.Token, organisation: organisation}
}

// NewAnonymousClient returns a client without a token.
func (organisation *Organisation) NewAnonymousClient() *Client {
	return &Client{organisation: organisation}
}

// SignIn posts the credentials without a token.
func (organisation *Organisation) SignIn(email, password string) *Response {
	organisation.t.Helper()
	return organisation.NewAnonymousClient().Post("/auth/login", api.SignInRequest{Email: email, Password: password})
}

// Now returns the time on the server's clock, which moves only through SetTime and AdvanceTime.
func (organisation *Organisation) Now() time.Time {
	return *organisation.now.Load()
}

// SetTime sets the server's clock. Tokens expire 30 days after their client was created.
func (organisation *Organisation) SetTime(now time.Time) {
	organisation.now.Store(&now)
}

// AdvanceTime moves the server's clock forward.
func (organisation *Organisation) AdvanceTime(duration time.Duration) {
	organisation.SetTime(organisation.Now().Add(duration))
}
