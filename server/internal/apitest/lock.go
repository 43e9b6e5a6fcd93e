package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// WaitUntilBlockedBy waits until another connection is waiting for a lock that transaction holds.
func WaitUntilBlockedBy(t testing.TB, transaction *gorm.DB) {
	t.Helper()
	require.Eventually(t, func() bool {
		return transaction.Exec("SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))").RowsAffected > 0
	}, time.Minute, 20*time.Millisecond)
}
