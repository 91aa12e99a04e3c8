package photo

import (
	"context"
	"io"
)

// StorageConfig selects where photo files live. With no S3Endpoint, they are on local disk.
type StorageConfig struct {
	// S3Endpoint is a URL, such as https://s3.ap-south-1.amazonaws.com.
	S3Endpoint  string `env:"S3_ENDPOINT"`
	S3Region    string `env:"S3_REGION"`
	S3Bucket    string `env:"S3_BUCKET"`
	S3AccessKey string `env:"S3_ACCESS_KEY"`
	S3SecretKey string `env:"S3_SECRET_KEY"`
}

// Storage holds photo files under slash-separated keys.
type Storage interface {
	// Write stores content durably.
	Write(ctx context.Context, key string, content []byte) error
	// Open returns an error that matches fs.ErrNotExist for a missing key.
	Open(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete succeeds for a missing key.
	Delete(ctx context.Context, key string) error
}

// OpenStorage returns the storage that config selects. The default is directory, on local disk.
func OpenStorage(config StorageConfig, directory string) (Storage, error) {
	if config == (StorageConfig{}) {
		return openDiskStorage(directory)
	}
	return openS3Storage(config)
}
