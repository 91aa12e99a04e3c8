package photo

import (
	"io"
	"io/fs"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// openTestStorage returns the disk storage, or the store that TEST_S3_ENDPOINT, TEST_S3_BUCKET,
// TEST_S3_ACCESS_KEY and TEST_S3_SECRET_KEY name. It also returns an unused key.
func openTestStorage(t *testing.T) (Storage, string) {
	t.Helper()
	config, err := env.ParseAsWithOptions[StorageConfig](env.Options{Prefix: "TEST_"})
	require.NoError(t, err)
	storage, err := OpenStorage(config, t.TempDir())
	require.NoError(t, err)
	return storage, buildKey(uuid.New(), VariantFull)
}

func TestStorageReturnsWrittenContent(t *testing.T) {
	storage, key := openTestStorage(t)
	require.NoError(t, storage.Write(t.Context(), key, []byte("content")))

	file, err := storage.Open(t.Context(), key)

	require.NoError(t, err)
	actual, err := io.ReadAll(file)
	require.NoError(t, err)
	require.Equal(t, "content", string(actual))
	require.NoError(t, file.Close())
	require.NoError(t, storage.Delete(t.Context(), key))
}

func TestStorageReportsDeletedKeyAsMissing(t *testing.T) {
	storage, key := openTestStorage(t)
	require.NoError(t, storage.Write(t.Context(), key, []byte("content")))
	require.NoError(t, storage.Delete(t.Context(), key))

	_, err := storage.Open(t.Context(), key)

	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestStorageDeletesMissingKey(t *testing.T) {
	storage, key := openTestStorage(t)

	require.NoError(t, storage.Delete(t.Context(), key))
}

func TestIncompleteS3SettingsNameTheVariable(t *testing.T) {
	for expected, config := range map[string]StorageConfig{
		"S3_ENDPOINT must": {S3Bucket: "photos"},
		"S3_BUCKET":        {S3Endpoint: "http://127.0.0.1:1"},
	} {
		_, err := OpenStorage(config, t.TempDir())

		require.ErrorContains(t, err, expected)
	}
}
