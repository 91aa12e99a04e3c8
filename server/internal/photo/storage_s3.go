package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// s3Timeout is below the app's 15 s, so that the user gets the server's answer.
const s3Timeout = 10 * time.Second

type s3Storage struct {
	client *minio.Client
	bucket string
}

// openS3Storage checks the settings and the bucket, so that a mistake stops start-up.
func openS3Storage(config StorageConfig) (Storage, error) {
	endpoint, err := url.Parse(config.S3Endpoint)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "https" && endpoint.Scheme != "http") {
		return nil, errors.New("S3_ENDPOINT must be a URL that starts with https:// or http://")
	}
	if config.S3Bucket == "" || config.S3AccessKey == "" || config.S3SecretKey == "" {
		return nil, errors.New("S3_ENDPOINT requires S3_BUCKET, S3_ACCESS_KEY and S3_SECRET_KEY")
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(config.S3AccessKey, config.S3SecretKey, ""),
		Secure: endpoint.Scheme == "https",
		Region: config.S3Region,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_ENDPOINT: %w", err)
	}

	ctx, cancel := context.WithTimeout(context.Background(), s3Timeout)
	defer cancel()
	hasBucket, err := client.BucketExists(ctx, config.S3Bucket)
	if err != nil {
		return nil, fmt.Errorf("check S3_BUCKET at S3_ENDPOINT: %w", err)
	}
	if !hasBucket {
		return nil, fmt.Errorf("S3_BUCKET %q does not exist", config.S3Bucket)
	}
	return s3Storage{client: client, bucket: config.S3Bucket}, nil
}

func (s s3Storage) Write(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	_, err := s.client.PutObject(ctx, s.bucket, key, bytes.NewReader(content), int64(len(content)), minio.PutObjectOptions{ContentType: "image/jpeg"})
	return err
}

// Open reads the whole object in one request. A stored copy is a few hundred kilobytes.
func (s s3Storage) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer object.Close()
	content, err := io.ReadAll(object)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil, fs.ErrNotExist
	}
	if err != nil {
		return nil, err
	}
	return bufferedObject{bytes.NewReader(content)}, nil
}

func (s s3Storage) Delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	return s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{})
}

type bufferedObject struct{ *bytes.Reader }

func (bufferedObject) Close() error { return nil }
