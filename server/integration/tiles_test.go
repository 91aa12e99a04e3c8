package integration

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/dev/sandbox"
	"thikana/server/internal/tile/tiletest"
)

const indiaTilePath = "/tiles/4/11/7"

func (c *testClient) revalidateTile(path, etag string) testResponse {
	return c.sendRequest(http.MethodGet, path, http.Header{"If-None-Match": {etag}}, nil)
}

func TestTileIsACacheable512PixelJPEG(t *testing.T) {
	response := startServer(t).newAnonymousClient().get(indiaTilePath).requireStatus(http.StatusOK)

	size, err := jpeg.DecodeConfig(bytes.NewReader(response.body))
	require.NoError(t, err)
	require.Equal(t, []int{512, 512}, []int{size.Width, size.Height})
	require.Equal(t, "image/jpeg", response.header.Get("Content-Type"))
	require.Contains(t, response.header.Get("Cache-Control"), "public, max-age=")
}

func TestUnchangedTileIsNotSentAgain(t *testing.T) {
	client := startServer(t).newAnonymousClient()
	etag := client.get(indiaTilePath).header.Get("ETag")

	client.revalidateTile(indiaTilePath, etag).requireStatus(http.StatusNotModified)
}

func TestTileIsServedFromTheDiskCache(t *testing.T) {
	server := startServer(t)
	client := server.newAnonymousClient()
	client.get(indiaTilePath).requireStatus(http.StatusOK)
	paths, err := filepath.Glob(filepath.Join(server.Config.DataDirectory, "tiles", "*.jpg"))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	require.NoError(t, os.WriteFile(paths[0], []byte("cached"), 0o644))

	require.Equal(t, "cached", string(client.get(indiaTilePath).body))
}

func TestAddingAnArchiveInvalidatesCachedTiles(t *testing.T) {
	t.Parallel()
	tile := tiletest.Town.Children()[0]
	path := fmt.Sprintf("/tiles/%d/%d/%d", tile.Z, tile.X, tile.Y)
	environment := map[string]string{"DATA_DIRECTORY": t.TempDir(), "DATABASE_URL": createDatabase(t)}
	before := startServerWith(t, sandbox.Options{Environment: environment}).newAnonymousClient().get(path).requireStatus(http.StatusOK)

	environment["TILE_ARCHIVE_DIRECTORY"] = tiletest.WriteArchive(t, 1)
	client := startServerWith(t, sandbox.Options{Environment: environment}).newAnonymousClient()
	after := client.revalidateTile(path, before.header.Get("ETag")).requireStatus(http.StatusOK)

	require.NotEqual(t, before.body, after.body)
}

func TestTilesAtTheLimitsOfTheRangeExist(t *testing.T) {
	client := startServer(t).newAnonymousClient()

	for _, coordinates := range []string{"0/0/0", "1/1/1", "18/0/0", "18/262143/262143"} {
		client.get("/tiles/" + coordinates).requireStatus(http.StatusOK)
	}
}

func TestTileOutOfRangeIsNotFound(t *testing.T) {
	client := startServer(t).newAnonymousClient()

	for _, coordinates := range []string{"19/0/0", "64/0/0", "4/16/0", "4/0/16", "4/-1/0", "4/4294967296/0", "4/1.5/0", "z/x/y"} {
		require.Equal(t, "tile_not_found", client.get("/tiles/"+coordinates).requireError(http.StatusNotFound).Code, coordinates)
	}
}
