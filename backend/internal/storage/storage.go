// Package storage keeps files on local disk or in S3-compatible storage.
package storage

import (
	"context"
	"io"
)

// Store keeps files by key. A key is a slash-separated relative path that the server generates.
type Store interface {
	Put(ctx context.Context, key, contentType string, content []byte) error
	// Open returns an error that matches fs.ErrNotExist for an unknown key.
	Open(ctx context.Context, key string) (io.ReadCloser, error)
	// Delete succeeds for an unknown key.
	Delete(ctx context.Context, key string) error
}

// Config selects S3 if it names a bucket, and local disk otherwise.
type Config struct {
	Directory string `env:"PHOTO_DIRECTORY" envDefault:"data/photos"`
	S3        S3Config
}

// NewStore returns the Store that config selects.
func NewStore(config Config) (Store, error) {
	if config.S3.Bucket != "" {
		return NewS3Store(config.S3), nil
	}
	return NewDiskStore(config.Directory)
}
