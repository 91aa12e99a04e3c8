package tile

import (
	"bytes"
	"context"
	"errors"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"thikana/server/internal/geocode"
	"thikana/server/internal/pmtiles/pmtilestest"
	"thikana/server/internal/tile/tiletest"
)

// newRenderOnlyService returns a Service that can only call renderOnce.
func newRenderOnlyService(t *testing.T, slotCount int64) *Service {
	cache, err := openDiskCache(t.TempDir(), 1<<20)
	require.NoError(t, err)
	return &Service{cache: cache, renderSlots: semaphore.NewWeighted(slotCount)}
}

func renderSlowly(duration time.Duration, renderCount *atomic.Int32) func() ([]byte, error) {
	return func() ([]byte, error) {
		renderCount.Add(1)
		time.Sleep(duration)
		return []byte("pixels"), nil
	}
}

func TestSimultaneousRequestsRenderOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newRenderOnlyService(t, 2)
		var renderCount atomic.Int32
		var requests sync.WaitGroup
		for range 20 {
			requests.Go(func() {
				actual, err := service.renderOnce(t.Context(), "tile", renderSlowly(time.Second, &renderCount))
				assert.NoError(t, err)
				assert.Equal(t, "pixels", string(actual))
			})
		}
		requests.Wait()

		require.EqualValues(t, 1, renderCount.Load())
	})
}

func TestRequestsBeyondTheRenderSlotsTimeOutWithoutRendering(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newRenderOnlyService(t, 2)
		var renderCount, busyCount atomic.Int32
		var requests sync.WaitGroup
		for _, fileName := range []string{"a", "b", "c", "d", "e"} {
			requests.Go(func() {
				if _, err := service.renderOnce(t.Context(), fileName, renderSlowly(2*queueTimeout, &renderCount)); errors.Is(err, errBusy) {
					busyCount.Add(1)
				}
			})
		}
		requests.Wait()

		require.EqualValues(t, 2, renderCount.Load())
		require.EqualValues(t, 3, busyCount.Load())
	})
}

func TestCancelledRequestRendersNothing(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	var renderCount atomic.Int32

	_, err := newRenderOnlyService(t, 1).renderOnce(ctx, "tile", renderSlowly(0, &renderCount))

	require.ErrorIs(t, err, context.Canceled)
	require.Zero(t, renderCount.Load())
}

func TestTileIsServedWhenTheCacheCannotBeWritten(t *testing.T) {
	service := newRenderOnlyService(t, 1)
	service.cache.directory = filepath.Join(tiletest.WriteFile(t, "file", nil), "file")

	actual, err := service.renderOnce(t.Context(), "tile", renderSlowly(0, new(atomic.Int32)))

	require.NoError(t, err)
	require.Equal(t, "pixels", string(actual))
}

func TestInvalidArchiveStopsStartUpWithItsFileName(t *testing.T) {
	valid, err := os.ReadFile(filepath.Join(tiletest.WriteArchive(t, 1), "town.pmtiles"))
	require.NoError(t, err)
	corruptTile := bytes.Clone(valid)
	corruptTile[len(valid)-100] ^= 0xFF
	otherSchema, err := mvt.Marshal(mvt.Layers{{Name: "transportation", Version: 2, Extent: mvt.DefaultExtent}})
	require.NoError(t, err)
	buildArchive := func(data []byte) []byte {
		return pmtilestest.BuildArchive(map[maptile.Tile][]byte{tiletest.Town: data}, pmtilestest.Options{})
	}

	for name, data := range map[string][]byte{
		"empty":                    nil,
		"truncated":                valid[:len(valid)/2],
		"corrupt tile":             corruptTile,
		"other schema":             buildArchive(otherSchema),
		"feature with no geometry": buildArchive([]byte{0x1A, 2, 0x12, 0}),
	} {
		t.Run(name, func(t *testing.T) {
			config := Config{ArchiveDirectory: tiletest.WriteFile(t, "pune.pmtiles", data)}

			_, err := NewService(config, t.TempDir(), &geocode.Gazetteer{})

			require.ErrorContains(t, err, "pune.pmtiles")
		})
	}
}

func TestMissingArchiveDirectoryStopsStartUp(t *testing.T) {
	_, err := NewService(Config{ArchiveDirectory: filepath.Join(t.TempDir(), "missing")}, t.TempDir(), &geocode.Gazetteer{})

	require.ErrorContains(t, err, "TILE_ARCHIVE_DIRECTORY")
}

func TestOtherFilesInTheArchiveDirectoryAreIgnored(t *testing.T) {
	service, err := NewService(Config{ArchiveDirectory: tiletest.WriteFile(t, "notes.txt", nil)}, t.TempDir(), &geocode.Gazetteer{})

	require.NoError(t, err)
	require.NoError(t, service.Close())
}
