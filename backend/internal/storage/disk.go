package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// DiskStore is a Store in a local directory. No key can reach outside of it.
type DiskStore struct {
	root *os.Root
}

// NewDiskStore returns a DiskStore in directory, which it creates if it is missing.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open PHOTO_DIRECTORY: %w", err)
	}
	return &DiskStore{root: root}, nil
}

// Put implements Store. It flushes the file, because the client deletes its copy on acknowledgement.
func (d *DiskStore) Put(_ context.Context, key, _ string, content []byte) error {
	if err := d.root.MkdirAll(path.Dir(key), directoryMode); err != nil {
		return err
	}
	file, err := d.root.OpenFile(key, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

// Open implements Store.
func (d *DiskStore) Open(_ context.Context, key string) (io.ReadCloser, error) {
	return d.root.Open(key)
}

// Delete implements Store.
func (d *DiskStore) Delete(_ context.Context, key string) error {
	if err := d.root.Remove(key); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
