package photo

// StorageConfig selects where photo files live.
type StorageConfig struct{}

// Storage holds photo files.
type Storage interface{}

// OpenStorage returns the storage that config selects. The default is directory, on local disk.
func OpenStorage(config StorageConfig, directory string) (Storage, error) { return nil, nil }
