package tile

import (
	"cmp"
	"errors"
	"io/fs"
	"math"
	"os"
	"path/filepath"
	"slices"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

// diskBlockBytes is the unit in which file systems allocate space.
const diskBlockBytes = 4096

// diskCache keeps files in one directory, and deletes the least recently used above maxBytes.
type diskCache struct {
	directory string
	maxBytes  int64

	mutex     sync.Mutex
	sizes     *simplelru.LRU[string, int64]
	usedBytes int64
}

// openDiskCache adopts the files in directory, treating the oldest as the least recently used.
func openDiskCache(directory string, maxBytes int64) (*diskCache, error) {
	sizes, err := simplelru.NewLRU[string, int64](math.MaxInt, nil)
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return nil, err
	}
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	type cachedFile struct {
		name             string
		size, modifiedAt int64
	}
	var files []cachedFile
	for _, entry := range entries {
		// Another process that shares the directory may have evicted the file.
		if info, err := entry.Info(); err == nil {
			files = append(files, cachedFile{info.Name(), info.Size(), info.ModTime().UnixNano()})
		}
	}
	slices.SortFunc(files, func(a, b cachedFile) int { return cmp.Compare(a.modifiedAt, b.modifiedAt) })

	cache := &diskCache{directory: directory, maxBytes: maxBytes, sizes: sizes}
	for _, file := range files {
		if err := cache.recordUse(file.name, file.size); err != nil {
			return nil, err
		}
	}
	return cache, nil
}

// read returns false when the file is missing, unreadable or empty, as it can be after a power cut.
func (c *diskCache) read(name string) ([]byte, bool) {
	data, err := os.ReadFile(filepath.Join(c.directory, name))
	if err != nil || len(data) == 0 {
		return nil, false
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.sizes.Get(name)
	return data, true
}

// write replaces the file atomically, so that no reader sees a part of it.
func (c *diskCache) write(name string, data []byte) error {
	if err := os.MkdirAll(c.directory, 0o755); err != nil {
		return err
	}
	file, err := os.CreateTemp(c.directory, "*.tmp")
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	if err = errors.Join(err, file.Close()); err == nil {
		err = os.Rename(file.Name(), filepath.Join(c.directory, name))
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return c.recordUse(name, int64(len(data)))
}

func (c *diskCache) recordUse(name string, size int64) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	allocatedBytes := (size + diskBlockBytes - 1) / diskBlockBytes * diskBlockBytes
	previousBytes, _ := c.sizes.Peek(name)
	c.sizes.Add(name, allocatedBytes)
	c.usedBytes += allocatedBytes - previousBytes

	for c.usedBytes > c.maxBytes {
		evictedName, evictedBytes, _ := c.sizes.RemoveOldest()
		c.usedBytes -= evictedBytes
		if err := os.Remove(filepath.Join(c.directory, evictedName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
