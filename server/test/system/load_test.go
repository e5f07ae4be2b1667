package system_test

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/imagetest"
)

const (
	modelDelay      = 40 * time.Second
	arrivalInterval = time.Second / 5
	// arrivalCount keeps 200 generations in flight for 40 seconds, while earlier ones render.
	arrivalCount        = 400
	galleryReadInterval = 20 * time.Millisecond
	gallerySize         = 60
)

// BenchmarkGenerationsInFlight gives one process five generations a second, each with its WebSocket, against a
// 40-second model, and reads a gallery meanwhile. Run it with -benchtime=1x.
func BenchmarkGenerationsInFlight(b *testing.B) {
	for b.Loop() {
		site := newDeployment(b)
		site.model.SetDelay(modelDelay)
		server := site.startProcess(config.RoleAll)
		reader := site.createUser(plan.Starter, server)
		for range gallerySize {
			reader.UploadBlank("youtube")
		}
		stopReading := startGalleryReads(b, reader)

		var generations sync.WaitGroup
		peakPendingCount := 0
		arrivals := time.Tick(arrivalInterval)
		for range arrivalCount {
			client := site.createUser(plan.Starter, server)
			socket := client.SubscribeToEvents()
			<-arrivals
			generations.Go(func() {
				defer socket.Close()
				assert.Equal(b, http.StatusCreated, client.PostGeneration().Status)
				assert.Equal(b, api.JobStatusReady, readFinalStatus(socket))
			})
			peakPendingCount = max(peakPendingCount, site.countRows("reservations"))
		}
		generations.Wait()
		readDurations := stopReading()
		server.stopGracefully()

		slices.Sort(readDurations)
		b.ReportMetric(float64(peakPendingCount), "peak-in-flight")
		b.ReportMetric(readDurations[len(readDurations)*95/100].Seconds()*1000, "gallery-p95-ms")
		b.ReportMetric(server.getPeakMebibytes(), "peak-MiB")
	}
}

// readFinalStatus returns the first status that is not pending, or "" if the socket fails.
func readFinalStatus(socket *websocket.Conn) api.JobStatus {
	event := api.JobEvent{Status: api.JobStatusPending}
	for event.Status == api.JobStatusPending {
		if socket.ReadJSON(&event) != nil {
			return ""
		}
	}
	return event.Status
}

// startGalleryReads reads the first page repeatedly until stop, which returns the durations.
func startGalleryReads(b *testing.B, reader *apitest.Client) (stop func() []time.Duration) {
	ctx, cancel := context.WithCancel(b.Context())
	var durations []time.Duration
	var reading sync.WaitGroup
	reading.Go(func() {
		for ticks := time.Tick(galleryReadInterval); ctx.Err() == nil; <-ticks {
			startTime := time.Now()
			assert.Equal(b, http.StatusOK, reader.Get("/thumbnails").Status)
			durations = append(durations, time.Since(startTime))
		}
	})
	return func() []time.Duration {
		cancel()
		reading.Wait()
		return durations
	}
}

// BenchmarkLargestUploads sends one process 50 simultaneous files of 10 MiB and 50 megapixels. Every tenth is a
// progressive JPEG without subsampling, the costliest file that is accepted. Run it with -benchtime=1x.
func BenchmarkLargestUploads(b *testing.B) {
	fileByProgression := map[bool][]byte{false: createLargestJPEG(false), true: createLargestJPEG(true)}

	for b.Loop() {
		site := newDeployment(b)
		server := site.startProcess(config.RoleAll)
		client := site.createUser(plan.Starter, server)

		counts := apitest.CountStatuses(50, func(index int) apitest.Response {
			return client.PostFile("/images", fileByProgression[index%10 == 0], map[string]string{"platform": "youtube"})
		})

		assert.Equal(b, map[int]int{http.StatusCreated: 50}, counts)
		server.stopGracefully()
		b.ReportMetric(server.getPeakMebibytes(), "peak-MiB")
	}
}

func createLargestJPEG(isProgressive bool) []byte {
	file := make([]byte, render.MaxUploadBytes)
	copy(file, imagetest.FlatJPEG{Width: 10_000, Height: 5_000, ComponentCount: 3, IsProgressive: isProgressive}.Encode())
	return file
}
