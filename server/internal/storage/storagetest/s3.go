// Package storagetest runs an S3-compatible service for tests.
package storagetest

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/config"
)

// StartS3 serves an empty in-memory bucket on a loopback address until the test ends.
func StartS3(t testing.TB) config.S3 {
	t.Helper()
	const bucket = "lampwright"
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.S3{Endpoint: server.URL, Bucket: bucket, Region: "us-east-1", AccessKeyID: "test-key", SecretAccessKey: "test-secret"}
}
