package system_test

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/config"
	"thumbstamp/server/test/apitest"
)

// process is one run of the production binary, which can be restarted on the same port.
type process struct {
	url         string
	logPath     string
	environment []string
	command     *exec.Cmd
	t           testing.TB
}

func formatEnvironment(variables map[string]string) []string {
	var environment []string
	for name, value := range variables {
		environment = append(environment, name+"="+value)
	}
	return environment
}

func (d *deployment) startProcess(role config.Role) *process {
	listener := listenOnLoopback(d.t)
	port := listener.Addr().(*net.TCPAddr).Port
	require.NoError(d.t, listener.Close())

	server := &process{
		t: d.t, url: fmt.Sprintf("http://127.0.0.1:%d", port), logPath: filepath.Join(d.t.TempDir(), "server.log"),
		environment: append(formatEnvironment(d.environment), "ROLE="+string(role), "PORT="+strconv.Itoa(port)),
	}
	d.t.Cleanup(server.kill)
	server.start()
	return server
}

// start returns once the process is ready.
func (p *process) start() {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(p.t, err)
	defer logFile.Close()
	p.command = exec.CommandContext(p.t.Context(), binaryPath)
	p.command.Env, p.command.Stdout, p.command.Stderr = p.environment, logFile, logFile
	require.NoError(p.t, p.command.Start())
	p.waitUntilReady()
}

func (p *process) waitUntilReady() {
	client := apitest.NewClient(p.t, p.url)
	apitest.WaitUntil(p.t, "the process is ready", func() bool { return client.Get("/readyz").Status == http.StatusOK })
}

func (p *process) kill() {
	// Both calls fail for a process that has already ended.
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func (p *process) stopGracefully() {
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
	require.NoError(p.t, p.command.Wait(), p.readLog())
}

// getPeakMebibytes returns the largest resident size of a process that has ended.
func (p *process) getPeakMebibytes() float64 {
	peak := float64(p.command.ProcessState.SysUsage().(*syscall.Rusage).Maxrss)
	if runtime.GOOS == "darwin" {
		return peak / (1 << 20) // Bytes on macOS, kibibytes elsewhere.
	}
	return peak / (1 << 10)
}

func (p *process) readLog() string {
	contents, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(contents)
}
