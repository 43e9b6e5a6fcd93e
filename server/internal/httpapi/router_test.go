package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lampwright/server/internal/apitest"
)

func TestResponsesForbidCaching(t *testing.T) {
	assert.Equal(t, "no-store", apitest.NewOrganisation(t).Clerk.Get("/lookups").Header().Get("Cache-Control"))
}
