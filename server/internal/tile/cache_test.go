package tile

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// fillCache returns a full cache that holds one block for each of names.
func fillCache(t *testing.T, names ...string) *diskCache {
	cache, err := openDiskCache(t.TempDir(), int64(len(names))*diskBlockBytes)
	require.NoError(t, err)
	for _, name := range names {
		require.NoError(t, cache.write(name, []byte(name)))
	}
	return cache
}

func listFileNames(t *testing.T, directory string) []string {
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func TestCacheEvictsTheLeastRecentlyUsedFile(t *testing.T) {
	cache := fillCache(t, "a", "b", "c")
	cache.read("a")

	require.NoError(t, cache.write("d", []byte("d")))

	require.Equal(t, []string{"a", "c", "d"}, listFileNames(t, cache.directory))
}

func TestCacheCountsARewrittenFileOnce(t *testing.T) {
	cache := fillCache(t, "a", "b")

	require.NoError(t, cache.write("b", []byte("again")))

	require.Equal(t, []string{"a", "b"}, listFileNames(t, cache.directory))
}

func TestReopenedCacheEvictsItsOldestFilesToFitTheLimit(t *testing.T) {
	directory := fillCache(t, "a", "b", "c").directory
	require.NoError(t, os.Chtimes(filepath.Join(directory, "b"), time.Time{}, time.Now().Add(-time.Hour)))

	_, err := openDiskCache(directory, 2*diskBlockBytes)

	require.NoError(t, err)
	require.Equal(t, []string{"a", "c"}, listFileNames(t, directory))
}

func TestCacheRecoversWhenItsDirectoryIsDeleted(t *testing.T) {
	cache := fillCache(t, "a")
	require.NoError(t, os.RemoveAll(cache.directory))

	require.NoError(t, cache.write("b", []byte("b")))

	require.Equal(t, []string{"b"}, listFileNames(t, cache.directory))
}
