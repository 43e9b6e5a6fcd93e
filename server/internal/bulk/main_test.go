package bulk_test

import (
	"testing"

	"lampwright/server/internal/apitest"
)

func TestMain(m *testing.M) {
	apitest.Main(m)
}
