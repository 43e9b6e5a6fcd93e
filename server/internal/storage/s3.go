package storage

import (
	"context"
	"errors"
	"io"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"lampwright/server/internal/config"
)

// S3 stores objects in a bucket of an S3-compatible service.
type S3 struct {
	client *s3.Client
	bucket string
}

// newS3 uses only settings. The SDK's default credential chain would contact a cloud metadata address.
func newS3(settings config.S3) (S3, error) {
	if settings.Endpoint == "" || settings.Bucket == "" || settings.AccessKeyID == "" || settings.SecretAccessKey == "" {
		return S3{}, errors.New("S3 storage needs all of S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle: true,
	})
	return S3{client: client, bucket: settings.Bucket}, nil
}

func (store S3) Put(ctx context.Context, key string, content io.ReadSeeker) error {
	_, err := store.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &store.bucket, Key: &key, Body: content})
	return err
}

func (store S3) Get(ctx context.Context, key string) (io.ReadCloser, error) {
	object, err := store.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &store.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	return object.Body, nil
}

func (store S3) Delete(ctx context.Context, key string) error {
	_, err := store.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &store.bucket, Key: &key})
	return err
}
