package integration

import (
	"bytes"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	conditionTimeout  = 60 * time.Second
	conditionInterval = 20 * time.Millisecond
)

var (
	listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
	binaryDirectory  string
	buildBinary      = sync.OnceValues(func() (output []byte, err error) {
		if binaryDirectory, err = os.MkdirTemp("", "thikana-binary-"); err != nil {
			return nil, err
		}
		return exec.Command("go", "build", "-buildvcs=false", "-o", binaryDirectory, "../cmd/thikana").CombinedOutput()
	})
)

// testProcess is the production binary, running `serve`.
type testProcess struct {
	t       *testing.T
	command *exec.Cmd
	log     *synchronizedBuffer
	address string
}

// buildCommand returns the production binary in an empty working directory, on the server's database,
// mailbox, secret and photos. The test is the only source of its other settings.
func (s *testServer) buildCommand(overrides map[string]string, arguments ...string) *exec.Cmd {
	s.t.Helper()
	output, err := buildBinary()
	require.NoError(s.t, err, "%s", output)

	environment := map[string]string{
		"DATABASE_URL":         s.Config.DatabaseURL,
		"DATA_DIRECTORY":       s.Config.DataDirectory,
		"SERVER_SECRET":        s.Config.Secret,
		"OPERATOR_CONTACT":     s.Config.OperatorContact,
		"SMTP_ADDRESS":         s.Config.Mail.Address,
		"SMTP_FROM":            s.Config.Mail.From,
		"SMTP_TIMEOUT":         s.Config.Mail.Timeout.String(),
		"HTTP_REQUEST_TIMEOUT": s.Config.HTTP.RequestTimeout.String(),
		"HTTP_ADDRESS":         "127.0.0.1:0",
	}
	for _, name := range []string{"USER", "HOME", "PGHOST", "PGPORT", "PGUSER", "PGPASSWORD"} {
		environment[name] = os.Getenv(name)
	}
	maps.Copy(environment, overrides)

	command := exec.CommandContext(s.t.Context(), filepath.Join(binaryDirectory, "thikana"), arguments...)
	command.Dir = s.t.TempDir()
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// runCommand runs the binary to its end, and returns its output and its exit code.
func (s *testServer) runCommand(overrides map[string]string, arguments ...string) (string, int) {
	s.t.Helper()
	command := s.buildCommand(overrides, arguments...)
	output, err := command.CombinedOutput()
	require.NotNil(s.t, command.ProcessState, "start the binary: %v", err)
	return string(output), command.ProcessState.ExitCode()
}

// startProcess returns once the process listens. The end of the test kills it.
func (s *testServer) startProcess(overrides map[string]string) *testProcess {
	s.t.Helper()
	process := &testProcess{t: s.t, command: s.buildCommand(overrides, "serve"), log: &synchronizedBuffer{}}
	process.command.Stdout, process.command.Stderr = process.log, process.log
	require.NoError(s.t, process.command.Start())
	s.t.Cleanup(func() { process.waitForExit() })

	waitUntil(s.t, func() bool { return listeningPattern.MatchString(process.log.String()) }, "listening line in the log: %s", process.log)
	process.address = listeningPattern.FindStringSubmatch(process.log.String())[1]
	return process
}

// redirectClient returns a copy of client that calls the process.
func (p *testProcess) redirectClient(client *testClient) *testClient {
	redirected := *client
	redirected.url = "http://" + p.address
	return &redirected
}

func (p *testProcess) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// waitForExit returns the exit code, which is -1 after a kill.
func (p *testProcess) waitForExit() int {
	if err := p.command.Wait(); p.command.ProcessState == nil {
		p.t.Errorf("wait for the process: %v", err)
	}
	return p.command.ProcessState.ExitCode()
}

// waitUntil polls isMet on the test's goroutine, so isMet may use require.
func waitUntil(t *testing.T, isMet func() bool, descriptionFormat string, arguments ...any) {
	t.Helper()
	for deadline := time.Now().Add(conditionTimeout); !isMet(); time.Sleep(conditionInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout while waiting for "+descriptionFormat, arguments...)
		}
	}
}

type synchronizedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *synchronizedBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}

func (b *synchronizedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
