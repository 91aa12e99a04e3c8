package httpapi

import (
	"bytes"
	"net/http"
	"strconv"
	"time"

	"github.com/paulmach/orb/maptile"

	"thikana/server/internal/tile"
)

// A tile's URL stays the same when an archive is added, so clients revalidate after an hour.
const tileCacheControl = "public, max-age=3600, stale-while-revalidate=604800"

func (h *handler) getTile(w http.ResponseWriter, r *http.Request) error {
	var coordinates [3]uint32
	for index, name := range []string{"x", "y", "z"} {
		value, err := strconv.ParseUint(r.PathValue(name), 10, 32)
		if err != nil {
			return tile.ErrNotFound
		}
		coordinates[index] = uint32(value)
	}
	image, err := h.Tiles.GetTile(r.Context(), maptile.New(coordinates[0], coordinates[1], maptile.Zoom(coordinates[2])))
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "image/jpeg")
	w.Header().Set("Cache-Control", tileCacheControl)
	w.Header().Set("ETag", strconv.Quote(image.Version))
	http.ServeContent(w, r, "", time.Time{}, bytes.NewReader(image.JPEG))
	return nil
}
