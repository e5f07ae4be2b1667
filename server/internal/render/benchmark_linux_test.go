package render_test

import (
	"bytes"
	"runtime"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/imagetest"
)

// BenchmarkUploadBurst reports the process's peak memory for 50 simultaneous uploads at the size and pixel limits.
// Every tenth is a progressive JPEG without subsampling, the costliest file that is accepted.
func BenchmarkUploadBurst(b *testing.B) {
	const uploadCount = 50
	createFile := func(isProgressive bool) []byte {
		file := imagetest.FlatJPEG{Width: 10_000, Height: 5_000, ComponentCount: 3, IsProgressive: isProgressive}.Encode()
		return padFile(file, render.MaxUploadBytes)
	}
	fileByProgression := map[bool][]byte{false: createFile(false), true: createFile(true)}
	renderer := render.New(runtime.GOMAXPROCS(0))

	for b.Loop() {
		var group errgroup.Group
		for index := range uploadCount {
			group.Go(func() error {
				_, err := renderer.NormalizeUpload(b.Context(), bytes.NewReader(fileByProgression[index%10 == 0]))
				return err
			})
		}
		require.NoError(b, group.Wait())
	}

	var usage syscall.Rusage
	require.NoError(b, syscall.Getrusage(syscall.RUSAGE_SELF, &usage))
	b.ReportMetric(float64(usage.Maxrss)/1024, "peak-MiB")
}
