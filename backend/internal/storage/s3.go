package storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// S3Config holds the settings of an S3-compatible service.
type S3Config struct {
	Bucket string `env:"S3_BUCKET"`
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT" validate:"omitempty,http_url"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID" validate:"required_with=Bucket"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY" validate:"required_with=Bucket"`
}

// S3Store is a Store in an existing bucket.
type S3Store struct {
	client *s3.Client
	bucket string
}

// NewS3Store returns an S3Store that uses only the credentials in config.
func NewS3Store(config S3Config) *S3Store {
	options := s3.Options{
		Region:      config.Region,
		Credentials: credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		// Several S3-compatible services refuse the SDK's optional checksum headers.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
	}
	return &S3Store{client: s3.New(options), bucket: config.Bucket}
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key, contentType string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content)})
	return err
}

// Open implements Store.
func (s *S3Store) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fmt.Errorf("open object %q: %w", key, fs.ErrNotExist)
	}
	if err != nil {
		return nil, err
	}
	return object.Body, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	return err
}
