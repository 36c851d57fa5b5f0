package main

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/auth"
	"klover/server/internal/database"
	"klover/server/internal/mail/mailtest"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
	"klover/server/internal/store"
)

type object = servertest.Object

func TestMain(m *testing.M) { servertest.Main(m) }

// deployment is what the production binary needs: a database, Redis, and servers on loopback.
type deployment struct {
	binaryPath    string
	environment   map[string]string
	smtpServer    *mailtest.Server
	relayRequests servertest.Recorder[string]
}

func buildBinary(t *testing.T) string {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "server")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, ".").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

func newDeployment(t *testing.T, binaryPath string) *deployment {
	t.Helper()
	d := &deployment{binaryPath: binaryPath, smtpServer: mailtest.StartServer(t)}
	relay := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		d.relayRequests.Add(string(body))
		_, _ = io.WriteString(w, `{"logs": []}`)
	}))
	t.Cleanup(relay.Close)
	// The proxy keeps a download of Google's keys from leaving this machine.
	proxy := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(proxy.Close)

	d.environment = newEnvironment(map[string]string{
		"DATABASE_URL":    servertest.CreateDatabase(t),
		"REDIS_URL":       servertest.GetRedisURL(),
		"LOG_LEVEL":       "debug",
		"PUSH_RELAY_URL":  relay.URL,
		"SMTP_PORT":       strconv.Itoa(d.smtpServer.Port),
		"SMTP_TLS":        "none",
		"FILES_DIRECTORY": t.TempDir(),
		"HTTPS_PROXY":     proxy.URL,
	})
	return d
}

// signUp stores a profile, and returns a session token for it that is signed with secret.
func (d *deployment) signUp(t *testing.T, secret string) string {
	t.Helper()
	config, err := database.ParseURL(d.environment["DATABASE_URL"])
	require.NoError(t, err)
	db, err := database.Open(config)
	require.NoError(t, err)
	defer db.Close()
	records := store.New(db, time.Now)
	birthDate := scalar.Date{Time: time.Date(1990, time.May, 17, 0, 0, 0, 0, time.UTC)}
	profile, err := records.CreateProfile(t.Context(), scalar.NewID().String(), birthDate)
	require.NoError(t, err)
	session, err := records.CreateSession(t.Context(), profile.ID)
	require.NoError(t, err)
	token, err := auth.NewSessions(records, secret, time.Now).SignToken(session)
	require.NoError(t, err)
	return token
}

// process is a started binary. Server and metricsAddress are set by waitUntilReady.
type process struct {
	*servertest.Server
	metricsAddress string
	logPath        string
	// stop sends SIGTERM, and returns the result of the process.
	stop func() error
}

func (d *deployment) startProcess(t *testing.T) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer logFile.Close()
	command := exec.Command(d.binaryPath)
	command.Stdout, command.Stderr = logFile, logFile
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(t, command.Start())

	p := &process{logPath: logFile.Name()}
	p.stop = sync.OnceValue(func() error { return errors.Join(command.Process.Signal(syscall.SIGTERM), command.Wait()) })
	t.Cleanup(func() { assert.NoError(t, p.stop(), p.readLog(t)) })
	return p
}

var listeningPattern = regexp.MustCompile(`"http_address":"(.+?)","metrics_address":"(.+?)"`)

func (p *process) waitUntilReady(t *testing.T) *process {
	t.Helper()
	servertest.WaitUntil(t, "the server listens", func() bool { return listeningPattern.MatchString(p.readLog(t)) })
	addresses := listeningPattern.FindStringSubmatch(p.readLog(t))
	p.Server, p.metricsAddress = servertest.Connect(t, addresses[1], currentPlatformKey), addresses[2]
	return p
}

func (p *process) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	assert.NoError(t, err)
	return string(content)
}
