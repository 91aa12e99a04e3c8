package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

type diskStorage struct {
	directory string
}

func openDiskStorage(directory string) (Storage, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create photo directory in DATA_DIRECTORY: %w", err)
	}
	return diskStorage{directory: directory}, nil
}

// Write needs no temporary file, since no client learns a key before the write has finished.
func (d diskStorage) Write(_ context.Context, key string, content []byte) error {
	path := filepath.Join(d.directory, key)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (d diskStorage) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.Open(filepath.Join(d.directory, key))
}

func (d diskStorage) Delete(_ context.Context, key string) error {
	if err := os.Remove(filepath.Join(d.directory, key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
