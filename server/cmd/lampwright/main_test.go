package main

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httputil"
	"net/url"
	"os"
	"os/exec"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

// runMainVariable makes the test binary act as the lampwright command, which saves building a second binary.
const runMainVariable = "LAMPWRIGHT_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	apitest.Main(m)
}

// newCommand returns a lampwright process on the package's database. It never inherits the developer's S3 settings.
func newCommand(t *testing.T, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	command.Env = append(slices.DeleteFunc(os.Environ(), func(variable string) bool { return strings.HasPrefix(variable, "S3_") }),
		runMainVariable+"=1",
		"DATABASE_URL="+apitest.GetDatabaseURL(),
		"JWT_SECRET="+apitest.JWTSecret,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"STORAGE_DIRECTORY="+t.TempDir())
	return command
}

// serverProcess is a running `lampwright serve`. The end of the test kills it.
type serverProcess struct {
	*exec.Cmd
	log io.Reader
	// baseURL and handler are set by waitUntilListening. The handler forwards requests to the process.
	baseURL string
	handler http.Handler
}

func startServer(t *testing.T, environment ...string) *serverProcess {
	t.Helper()
	command := newCommand(t, "serve")
	command.Env = append(command.Env, environment...)
	command.Stderr = os.Stderr
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })
	return &serverProcess{Cmd: command, log: output}
}

func (process *serverProcess) waitUntilListening(t *testing.T) *serverProcess {
	t.Helper()
	var entry struct{ Msg, Address string }
	require.NoError(t, json.NewDecoder(process.log).Decode(&entry))
	require.Equal(t, "listening", entry.Msg)
	// A full pipe would block the server.
	go func() { _, _ = io.Copy(io.Discard, process.log) }()

	target := &url.URL{Scheme: "http", Host: entry.Address}
	proxy := httputil.NewSingleHostReverseProxy(target)
	proxy.ErrorHandler = func(writer http.ResponseWriter, _ *http.Request, err error) {
		writer.Header().Set("Content-Type", "application/json")
		writer.WriteHeader(http.StatusBadGateway)
		_ = json.NewEncoder(writer).Encode(api.ErrorBody{Code: "no_response", Message: err.Error()})
	}
	process.baseURL, process.handler = target.String(), proxy
	return process
}

// newOrganisation returns an organisation whose clients call process. A process uses the real clock.
func newOrganisation(t *testing.T, process *serverProcess) *apitest.Organisation {
	t.Helper()
	organisation := apitest.NewOrganisationAt(t, time.Now())
	organisation.Handler = process.handler
	return organisation
}
